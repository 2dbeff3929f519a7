import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StateIllustrationName } from '../artwork/StateIllustration';
import { EmptyState } from '../ui/EmptyState';

interface GuestStateProps {
  illustration: StateIllustrationName;
  title: string;
  /** What signing in adds. */
  message: string;
  isCompact?: boolean;
}

export function GuestState(props: GuestStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{
        label: t('signIn'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
