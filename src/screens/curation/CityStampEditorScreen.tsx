import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findCity } from '../../../domain/map/cities';
import { FormSkeleton } from '../../components/business/FormSkeleton';
import { CityStampForm } from '../../components/curation/CityStampForm';
import { CuratorGate } from '../../components/curation/CuratorGate';
import { ResourceView } from '../../components/shell/ResourceView';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useCuratedStamps } from '../../hooks/passport/useCuratedStamps';
import type { ScreenProps } from '../../navigation/types';

export function CityStampEditorScreen({
  route,
}: ScreenProps<'CityStampEditor'>) {
  const { citySlug } = route.params;
  const { t } = useTranslation(['curation', 'venues']);
  const navigation = useNavigation();
  const { formatCity } = useFormatters();
  const city = findCity(citySlug);
  const resource = useCuratedStamps([citySlug]);
  const headerProps = {
    title: city ? formatCity(city) : t('stamps.title'),
    navigationIcon: 'close',
  } as const;
  const skeleton = <FormSkeleton previewHeight={176} />;

  return (
    <CuratorGate {...headerProps} skeleton={skeleton}>
      {city && resource.data ? (
        <CityStampForm city={city} curatedStamp={resource.data[0]} />
      ) : (
        <Screen header={<ScreenHeader {...headerProps} />}>
          <ResourceView resource={resource} skeleton={skeleton}>
            {() => (
              <EmptyState
                illustration="passport"
                title={t('stamps.missingTitle')}
                action={{
                  label: t('venues:suggest.chooseCity'),
                  onPress: () =>
                    navigation.dispatch(StackActions.popTo('CityStamps')),
                }}
              />
            )}
          </ResourceView>
        </Screen>
      )}
    </CuratorGate>
  );
}
