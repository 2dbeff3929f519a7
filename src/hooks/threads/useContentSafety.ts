import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain/auth/types';
import { getReportId } from '../../../domain/threads/documentIds';
import type {
  ContentReference,
  Report,
  ReportReason,
} from '../../../domain/threads/reportTypes';
import { useSnackbar } from '../../context/SnackbarContext';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useEnqueueWrite } from '../data/useEnqueueWrite';
import { useAction } from '../useAction';
import { useBlockUser } from './useBlockUser';

export interface AuthoredContent extends ContentReference {
  authorId: string | null;
  authorName: string | null;
}

/** Reports `content` or its author, or blocks the author. `onDone` follows each of them. */
export function useContentSafety(content: AuthoredContent, onDone: () => void) {
  const { contentKind, contentId, authorId, authorName } = content;
  const { t } = useTranslation('threads');
  const { showSnackbar } = useSnackbar();
  const blockUser = useBlockUser();
  const enqueueWrite = useEnqueueWrite();
  const [subject, setSubject] = useState<Report['subject'] | null>(null);
  const [reason, setReason] = useState<ReportReason | null>(null);

  const reportAction = useAction(async (user: User) => {
    await enqueueWrite({
      collection: 'reports',
      documentId: getReportId(user.id, content),
      operation: 'set',
      fields: { userId: user.id, contentKind, contentId, subject, reason },
      serverTimeFields: ['createdAt'],
      summary: { title: t('safety.report') },
    });
    onDone();
    showSnackbar({ message: t('safety.reported') });
  });

  function blockAuthor(): void {
    onDone();
    if (authorId && authorName) {
      blockUser({ userId: authorId, displayName: authorName });
    }
  }

  return {
    isChoosingReason: subject !== null,
    reason,
    setReason,
    startReport: useRequireSignIn((_user, reportSubject: Report['subject']) =>
      setSubject(reportSubject),
    ),
    sendReport: useRequireSignIn(reportAction.run),
    isSendingReport: reportAction.isRunning,
    blockAuthor: useRequireSignIn(blockAuthor),
  };
}
