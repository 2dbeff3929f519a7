import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NoProfileState } from '../../components/matching/NoProfileState';
import { TasteHero } from '../../components/matching/TasteHero';
import { TopMatches } from '../../components/matching/TopMatches';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { Button } from '../../components/ui/Button';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useTasteAnswers } from '../../hooks/matching/useTasteAnswers';

export function TasteSummaryScreen() {
  const { t } = useTranslation('matching');
  const navigation = useNavigation();
  const answers = useTasteAnswers();
  const header = (
    <ScreenHeader title={t('profile.title')} navigationIcon="close" />
  );

  if (!answers.data) {
    return (
      <Screen header={header}>
        <ResourceView resource={answers} skeleton={<DetailSkeleton />}>
          {() => <NoProfileState />}
        </ResourceView>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      hero={<TasteHero answers={answers.data} />}
      footer={
        <Button
          label={t('questionnaire.seeAll')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Lab' }, { pop: true })
          }
        />
      }
    >
      <OfflineBanner />
      <TopMatches />
    </Screen>
  );
}
