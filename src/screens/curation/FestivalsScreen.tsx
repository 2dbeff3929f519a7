import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ManagedEventList } from '../../components/business/events/ManagedEventList';
import { CuratorGate } from '../../components/curation/CuratorGate';

export function FestivalsScreen() {
  const { t } = useTranslation(['curation', 'events']);
  const { navigate } = useNavigation();

  return (
    <CuratorGate>
      <ManagedEventList
        venue={null}
        title={t('events:kindFilters.festival')}
        addLabel={t('festivals.add')}
        onEdit={event => navigate('FestivalEditor', { event })}
      />
    </CuratorGate>
  );
}
