import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../hooks/auth/useUserId';
import { EmptyState } from '../ui/EmptyState';

export function NoProfileState() {
  const { t } = useTranslation(['matching', 'common']);
  const navigation = useNavigation();
  const isGuest = useUserId() === null;
  const signInAction = {
    label: t('common:signIn'),
    onPress: () => navigation.navigate('SignIn'),
  };

  return (
    <EmptyState
      illustration="beans"
      title={t('lab.invitation.title')}
      message={t('lab.invitation.message')}
      action={{
        label: t('lab.invitation.action'),
        icon: Sparkles,
        onPress: () => navigation.navigate('Questionnaire'),
      }}
      secondaryAction={isGuest ? signInAction : undefined}
    />
  );
}
