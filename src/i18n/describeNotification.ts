import type { TFunction } from 'i18next';
import type { NotificationContent } from '../../domain/notifications/types';

/** Words a notification for the list and for the system's notification tray. */
export function describeNotification(
  content: NotificationContent,
  t: TFunction<'notifications'>,
): { title: string; body: string } {
  const { venueName } = content;
  switch (content.kind) {
    case 'threadReply':
    case 'threadPost': {
      const key =
        content.kind === 'threadReply' && content.isOwner
          ? 'ownerReply'
          : content.kind;
      return {
        title: t(`messages.${key}`, {
          venueName,
          authorName: content.authorName,
        }),
        body: content.excerpt,
      };
    }
    case 'wantAlert':
      return {
        title: t('messages.wantAlertTitle', { beanName: content.beanName }),
        body: t('messages.wantAlertBody', { venueName }),
      };
    case 'venueDecision':
    case 'claimDecision':
    case 'editDecision':
      return content.isAccepted
        ? {
            title: t(`messages.${content.kind}.acceptedTitle`, { venueName }),
            body: t(`messages.${content.kind}.acceptedBody`),
          }
        : {
            title: t(`messages.${content.kind}.rejectedTitle`, { venueName }),
            body: content.reason || t('messages.noReason'),
          };
    case 'ownershipRevoked':
      return {
        title: t('messages.ownershipRevoked', { venueName }),
        body: content.reason || t('messages.noReason'),
      };
  }
}
