import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { PasskeySummary } from '../../../domain/auth/passkeys';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface PasskeyListProps {
  passkeys: PasskeySummary[];
  onRemove: (passkeyId: string) => void;
}

export function PasskeyList({ passkeys, onRemove }: PasskeyListProps) {
  const { t } = useTranslation('settings');
  const { formatDate } = useFormatters();

  return (
    <ListGroup title={t('passkeys.title')}>
      {passkeys.length === 0 && (
        <ListRow
          icon={KeyRound}
          title={t('passkeys.emptyTitle')}
          subtitle={t('passkeys.emptyMessage')}
        />
      )}
      {passkeys.map(({ id, createdAt, lastUsedAt }) => (
        <ListRow
          key={id}
          icon={KeyRound}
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
              onPress={() => onRemove(id)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
