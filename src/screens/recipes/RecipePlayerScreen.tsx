import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivePlayer } from '../../components/recipes/player/ActivePlayer';
import { BrewSummary } from '../../components/recipes/player/BrewSummary';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { usePlayer } from '../../hooks/recipes/usePlayer';
import { ThemeProvider } from '../../theme/ThemeProvider';

export function RecipePlayerScreen() {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const { session, issueCommand, closeBrew, logBrew } = usePlayer();

  if (session) {
    return (
      <ThemeProvider appearance="dark">
        {session.status === 'finished' ? (
          <BrewSummary session={session} onLog={logBrew} onClose={closeBrew} />
        ) : (
          <ActivePlayer
            session={session}
            onCommand={issueCommand}
            onStop={closeBrew}
          />
        )}
      </ThemeProvider>
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('player.title')} />}>
      <EmptyState
        illustration="recipes"
        title={t('player.emptyTitle')}
        message={t('player.emptyMessage')}
        action={{
          label: t('section.all'),
          onPress: () => navigation.dispatch(StackActions.popTo('Recipes')),
        }}
      />
    </Screen>
  );
}
