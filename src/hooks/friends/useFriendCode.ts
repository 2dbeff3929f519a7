import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFriendCode } from '../../../domain/friends/friendCode';
import { createFriendCode } from '../../api/friends';
import { useServices } from '../../context/ServicesContext';
import { useServerCall } from '../data/useServerCall';
import { useAction } from '../useAction';
import { useAnnounceFriendResult } from './useAnnounceFriendResult';
import { useOnFriendAdded } from './useOnFriendAdded';

export interface IssuedCode {
  formattedCode: string;
  /** By the phone's clock. */
  issuedAt: number;
  validForMs: number;
}

export function useFriendCode() {
  const { t } = useTranslation('friends');
  const { share } = useServices();
  const callCreateFriendCode = useServerCall(createFriendCode);
  const announceResult = useAnnounceFriendResult();
  const [issuedCode, setIssuedCode] = useState<IssuedCode | null>(null);

  const issueAction = useAction(async () => {
    const { code, validForMs } = await callCreateFriendCode();
    setIssuedCode({
      formattedCode: formatFriendCode(code),
      issuedAt: Date.now(),
      validForMs,
    });
  });
  const shareAction = useAction((code: string) =>
    share.shareText({ message: t('code.shareMessage', { code }) }),
  );

  useOnFriendAdded(({ displayName }) => {
    if (issuedCode) {
      setIssuedCode(null);
      announceResult({ status: 'added', displayName });
    }
  });

  return {
    issuedCode,
    issueAction,
    shareCode: shareAction.run,
    dismissCode: () => setIssuedCode(null),
  };
}
