import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ManagedEventList } from '../../components/business/events/ManagedEventList';
import { CuratorGate } from '../../components/curation/CuratorGate';

export function FestivalsScreen() {
  const { t } = useTranslation(['curation', 'events']);
  const { navigate } = useNavigation();
  const title = t('events:kindFilters.festival');

  return (
    <CuratorGate title={title}>
      <ManagedEventList
        venue={null}
        title={title}
        addLabel={t('festivals.add')}
        onEdit={event => navigate('FestivalEditor', { event })}
      />
    </CuratorGate>
  );
}
