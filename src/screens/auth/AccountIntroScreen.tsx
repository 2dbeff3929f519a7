import { useNavigation } from '@react-navigation/native';
import Bean from 'lucide-react-native/icons/bean';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Stamp from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import { OnboardingStep } from '../../components/auth/OnboardingStep';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { useCompleteOnboarding } from '../../hooks/auth/useOnboarding';

const BENEFITS = [
  { name: 'matching', icon: Bean, tone: 'tertiary' },
  { name: 'passport', icon: Stamp, tone: 'accent' },
  { name: 'journal', icon: NotebookPen, tone: 'secondary' },
] as const;

export function AccountIntroScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const completeOnboarding = useCompleteOnboarding();

  return (
    <OnboardingStep
      stepIndex={2}
      illustration="account"
      title={t('onboarding.accountTitle')}
      benefits={BENEFITS}
    >
      <Button
        label={t('createAccount')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <ButtonRow>
        <Button
          variant="text"
          label={t('common:signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          variant="text"
          label={t('onboarding.browse')}
          onPress={completeOnboarding}
        />
      </ButtonRow>
    </OnboardingStep>
  );
}
