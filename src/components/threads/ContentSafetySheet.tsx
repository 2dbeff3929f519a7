import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { REPORT_REASONS } from '../../../domain/threads/reportTypes';
import {
  useContentSafety,
  type AuthoredContent,
} from '../../hooks/threads/useContentSafety';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';
import { REPORT_REASON_ICONS } from './reportReasonIcons';

const REPORT_LABEL_KEYS = {
  post: 'safety.reportPost',
  review: 'safety.reportReview',
  recipe: 'safety.reportRecipe',
} as const;

function OpenContentSafetySheet({
  content,
  onClose,
}: {
  content: AuthoredContent;
  onClose: () => void;
}) {
  const { t } = useTranslation('threads');
  const safety = useContentSafety(content, onClose);

  if (safety.isChoosingReason) {
    return (
      <Sheet
        isOpen
        onClose={onClose}
        title={t('safety.reasonTitle')}
        gap="none"
        header={<AppText isMuted>{t('safety.reasonHint')}</AppText>}
        footer={
          <Button
            label={t('safety.send')}
            isDisabled={safety.reason === null}
            isBusy={safety.isSendingReport}
            onPress={safety.sendReport}
          />
        }
      >
        {REPORT_REASONS.map(reason => (
          <OptionRow
            key={reason}
            label={t(`reasons.${reason}`)}
            icon={REPORT_REASON_ICONS[reason]}
            isSelected={reason === safety.reason}
            onPress={() => safety.setReason(reason)}
          />
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={content.authorName ?? t('post.deletedUser')}
      gap="none"
    >
      <ListRow
        title={t(REPORT_LABEL_KEYS[content.contentKind])}
        leading={<IconTile icon={Flag} tone="neutral" size={40} isRound />}
        onPress={() => safety.startReport('content')}
      />
      {content.authorId !== null && (
        <>
          <ListRow
            title={t('safety.reportAuthor')}
            leading={
              <IconTile icon={UserRoundX} tone="neutral" size={40} isRound />
            }
            onPress={() => safety.startReport('author')}
          />
          <ListRow
            title={t('safety.block')}
            subtitle={t('safety.blockHint')}
            leading={<IconTile icon={Ban} tone="error" size={40} isRound />}
            isDestructive
            onPress={safety.blockAuthor}
          />
        </>
      )}
    </Sheet>
  );
}

interface ContentSafetySheetProps {
  /** The sheet is closed while this is null. */
  content: AuthoredContent | null;
  onClose: () => void;
}

/** Offers to report another user's post, review or recipe, to report its author, or to block them. */
export function ContentSafetySheet({
  content,
  onClose,
}: ContentSafetySheetProps) {
  return (
    content && <OpenContentSafetySheet content={content} onClose={onClose} />
  );
}
