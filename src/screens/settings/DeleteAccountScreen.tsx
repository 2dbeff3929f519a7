import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { ReauthenticationSheet } from '../../components/auth/ReauthenticationSheet';
import { DataExportRow } from '../../components/settings/DataExportRow';
import { DeletionSummary } from '../../components/settings/DeletionSummary';
import { ErrorBanner } from '../../components/shell/ErrorBanner';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { MENU_TILE_SIZE } from '../../components/ui/MenuRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useIsCompactWidth } from '../../components/ui/useIsCompactWidth';
import { useAccountContact } from '../../hooks/auth/useAccountContact';
import { useAccountDeletion } from '../../hooks/settings/useAccountDeletion';

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const isCompactWidth = useIsCompactWidth();
  const contact = useAccountContact();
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
      header={<ScreenHeader title={t('deletion.title')} />}
      footer={
        <>
          <ErrorBanner message={deletion.errorMessage} />
          <Button
            tone="error"
            label={t('deletion.action')}
            isBusy={deletion.isRunning}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <DeletionSummary />
      <ListGroup>
        <DataExportRow />
      </ListGroup>
      <ListGroup title={t('deletion.keptTitle')}>
        <SwitchRow
          leading={
            !isCompactWidth && (
              <IconTile icon={MessagesSquare} size={MENU_TILE_SIZE} />
            )
          }
          title={t('deletion.eraseText')}
          subtitle={t('deletion.eraseTextHint')}
          value={shouldEraseText}
          onChange={setShouldEraseText}
        />
      </ListGroup>
      {isReauthenticating && contact !== undefined && (
        <ReauthenticationSheet
          contact={contact}
          onReauthenticated={deletion.run}
          onClose={cancelReauthentication}
        />
      )}
    </Screen>
  );
}
