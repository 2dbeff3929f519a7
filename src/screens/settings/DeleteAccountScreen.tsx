import Download from 'lucide-react-native/icons/download';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Stamp from 'lucide-react-native/icons/stamp';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { ReauthenticationSheet } from '../../components/auth/ReauthenticationSheet';
import { ErrorBanner } from '../../components/shell/ErrorBanner';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useAccountContact } from '../../hooks/auth/useAccountContact';
import { useAccountDeletion } from '../../hooks/settings/useAccountDeletion';
import { useDataExport } from '../../hooks/settings/useDataExport';

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const contact = useAccountContact();
  const dataExport = useDataExport();
  const {
    shouldEraseText,
    setShouldEraseText,
    deletion,
    confirmDeletion,
    isReauthenticating,
    cancelReauthentication,
  } = useAccountDeletion();

  return (
    <Screen
      gap="lg"
      header={<ScreenHeader title={t('deletion.title')} />}
      footer={
        <Button
          tone="error"
          label={t('deletion.action')}
          isBusy={deletion.isRunning}
          onPress={confirmDeletion}
        />
      }
    >
      <ErrorBanner message={deletion.errorMessage} />
      <Banner
        tone="accent"
        icon={TriangleAlert}
        message={t('deletion.confirmMessage')}
      />
      <ListGroup title={t('deletion.removedTitle')}>
        <ListRow icon={NotebookPen} title={t('deletion.removed.brewing')} />
        <ListRow icon={Stamp} title={t('deletion.removed.passport')} />
        <ListRow icon={UsersRound} title={t('deletion.removed.account')} />
      </ListGroup>
      <ListGroup title={t('deletion.keptTitle')}>
        <SwitchRow
          icon={MessagesSquare}
          title={t('deletion.eraseText')}
          subtitle={t('deletion.eraseTextHint')}
          value={shouldEraseText}
          onChange={setShouldEraseText}
        />
      </ListGroup>
      <Button
        variant="outlined"
        icon={Download}
        label={t('export.title')}
        isBusy={dataExport.isRunning}
        onPress={dataExport.run}
      />
      {contact !== undefined && (
        <ReauthenticationSheet
          isOpen={isReauthenticating}
          contact={contact}
          onReauthenticated={deletion.run}
          onClose={cancelReauthentication}
        />
      )}
    </Screen>
  );
}
