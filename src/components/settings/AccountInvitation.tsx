import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AuthIntro } from '../auth/AuthIntro';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';

export function AccountInvitation() {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();

  return (
    <Card tone="primary" isHero gap="lg">
      <AuthIntro
        illustration="account"
        title={t('onboarding.accountTitle')}
        message={t('signIn.message')}
      />
      <ButtonRow>
        <Button
          label={t('common:signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          variant="outlined"
          label={t('createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </ButtonRow>
    </Card>
  );
}
