import { useTranslation } from 'react-i18next';
import { useRedeemFriendCode } from '../../hooks/friends/useRedeemFriendCode';
import { FormTextField } from '../forms/FormTextField';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface RedeemCodeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onRedeemed: () => void;
}

function RedeemCodeForm({
  onRedeemed,
}: Pick<RedeemCodeSheetProps, 'onRedeemed'>) {
  const { t } = useTranslation('friends');
  const { control, submitCode, isSubmitting, errorMessage } =
    useRedeemFriendCode(onRedeemed);

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t('code.field')}
        error={errorMessage}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitCode()}
      />
      <Button
        label={t('code.submit')}
        isBusy={isSubmitting}
        onPress={submitCode}
      />
    </>
  );
}

export function RedeemCodeSheet({
  isOpen,
  onClose,
  onRedeemed,
}: RedeemCodeSheetProps) {
  const { t } = useTranslation('friends');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('code.enter')}>
      <RedeemCodeForm onRedeemed={onRedeemed} />
    </Sheet>
  );
}
