import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useDataExport } from '../../hooks/settings/useDataExport';
import { MenuRow } from '../ui/MenuRow';

export function DataExportRow() {
  const { t } = useTranslation('settings');
  const dataExport = useDataExport();

  return (
    <MenuRow
      icon={Download}
      tone="tertiary"
      title={t('export.title')}
      subtitle={t('export.subtitle')}
      hasChevron={false}
      isBusy={dataExport.isRunning}
      onPress={dataExport.run}
    />
  );
}
