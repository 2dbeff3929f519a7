import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LabBeanRow } from '../../components/matching/LabBeanRow';
import { QuestionnaireInvitation } from '../../components/matching/QuestionnaireInvitation';
import { TasteOverviewCard } from '../../components/matching/TasteOverviewCard';
import { ResourceView } from '../../components/shell/ResourceView';
import { Button } from '../../components/ui/Button';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useBeansByScore } from '../../hooks/matching/useBeansByScore';
import { useTasteProfile } from '../../hooks/matching/useTasteProfile';

const TOP_BEAN_COUNT = 3;

export function TasteSummaryScreen() {
  const { t } = useTranslation('matching');
  const navigation = useNavigation();
  const { resource } = useTasteProfile();
  const topBeans = useBeansByScore().slice(0, TOP_BEAN_COUNT);

  return (
    <Screen
      header={
        <ScreenHeader title={t('profile.title')} navigationIcon="close" />
      }
      footer={
        <Button
          label={t('questionnaire.seeAll')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Lab' }, { pop: true })
          }
        />
      }
    >
      <ResourceView resource={resource} skeleton={<DetailSkeleton />}>
        {profile => (
          <>
            {profile ? (
              <TasteOverviewCard answers={profile} />
            ) : (
              <QuestionnaireInvitation />
            )}
            {topBeans.length > 0 && (
              <SectionHeader title={t('questionnaire.topMatches')} />
            )}
            {topBeans.map(bean => (
              <LabBeanRow key={bean.id} bean={bean} isScored />
            ))}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
