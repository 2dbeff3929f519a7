import { useTranslation } from 'react-i18next';
import { getCountry } from 'react-native-localize';
import { object } from 'yup';
import {
  createPhoneNumberSchema,
  type CodeChannel,
} from '../../../domain/auth/signInCodes';
import { emailSchema } from '../../../domain/shared/fieldSchemas';
import { signInWithCode } from '../../api/authMethods';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { signIn } from '../../store/auth/signIn';
import { useAppDispatch } from '../../store/hooks';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useCodeChallenge } from './useCodeChallenge';
import { useSendPasswordLink } from './useSendPasswordLink';

export function useCodeSignIn(channel: CodeChannel, initialRecipient: string) {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const { requestConfirmation } = useConfirmation();
  const passwordLink = useSendPasswordLink();
  const recipientSchema =
    channel === 'email' ? emailSchema : createPhoneNumberSchema(getCountry());
  const form = useSchemaForm(object({ recipient: recipientSchema }), {
    recipient: initialRecipient,
  });

  async function explainRevokedPassword(email: string): Promise<void> {
    const isNewPasswordRequested = await requestConfirmation({
      title: t('passwordRevoked.title'),
      message: t('passwordRevoked.message'),
      confirmLabel: t('passwordRevoked.action'),
      cancelLabel: t('common:notNow'),
    });
    if (isNewPasswordRequested) {
      await passwordLink.run(email);
    }
  }

  const challenge = useCodeChallenge(async verification => {
    const outcome = await dispatch(
      signIn(client => signInWithCode(client, verification)),
    );
    if (outcome === 'newAccount') {
      showSnackbar({ message: t('accountCreated') });
    } else if (outcome === 'passwordRevoked') {
      await explainRevokedPassword(verification.recipient);
    }
  });

  const submitForm = form.handleSubmit(({ recipient }) =>
    challenge.sending.run(recipient),
  );
  return {
    form,
    challenge,
    submission: { ...challenge.sending, run: () => submitForm() },
  };
}
