import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { PasskeySummary } from '../../../domain/auth/passkeys';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useRemovePasskey } from '../../hooks/settings/useRemovePasskey';
import { StateIllustration } from '../artwork/StateIllustration';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { MenuRow } from '../ui/MenuRow';

function PasskeyRow({ id, createdAt, lastUsedAt }: PasskeySummary) {
  const { t } = useTranslation('settings');
  const { formatDate } = useFormatters();
  const removal = useRemovePasskey(id);

  return (
    <MenuRow
      icon={KeyRound}
      tone="tertiary"
      title={t('passkeys.createdOn', { date: formatDate(createdAt) })}
      subtitle={
        lastUsedAt
          ? t('passkeys.lastUsedOn', { date: formatDate(lastUsedAt) })
          : t('passkeys.neverUsed')
      }
      trailing={
        <IconButton
          icon={Trash}
          variant="text"
          label={t('passkeys.remove')}
          isBusy={removal.isRunning}
          onPress={removal.run}
        />
      }
    />
  );
}

export function PasskeyList({ passkeys }: { passkeys: PasskeySummary[] }) {
  const { t } = useTranslation('settings');

  return (
    <ListGroup title={t('passkeys.title')}>
      {passkeys.length === 0 && (
        <ListRow
          leading={<StateIllustration name="key" size={72} />}
          title={t('passkeys.emptyTitle')}
          subtitle={t('passkeys.emptyMessage')}
        />
      )}
      {passkeys.map(passkey => (
        <PasskeyRow key={passkey.id} {...passkey} />
      ))}
    </ListGroup>
  );
}
