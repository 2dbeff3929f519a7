import { friendCodeSchema } from '../../../domain/friends/friendCode';
import { redeemFriendCode } from '../../api/friends';
import { useServerCall } from '../data/useServerCall';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useAction } from '../useAction';
import { useAnnounceFriendResult } from './useAnnounceFriendResult';

export function useRedeemFriendCode(onRedeemed: () => void) {
  const form = useSchemaForm(friendCodeSchema, { code: '' });
  const callRedeemFriendCode = useServerCall(redeemFriendCode);
  const announceResult = useAnnounceFriendResult();

  const redeemAction = useAction(
    async (code: string) => {
      announceResult(await callRedeemFriendCode(code));
      onRedeemed();
    },
    { isErrorInline: true },
  );

  return {
    control: form.control,
    submitCode: form.handleSubmit(({ code }) => redeemAction.run(code)),
    isSubmitting: redeemAction.isRunning,
    errorMessage: redeemAction.errorMessage,
  };
}
