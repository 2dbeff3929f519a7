import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { PasskeySummary } from '../../../domain/auth/passkeys';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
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

  if (passkeys.length === 0) {
    return (
      <Card>
        <EmptyState
          illustration="key"
          title={t('passkeys.emptyTitle')}
          message={t('passkeys.emptyMessage')}
          isCompact
        />
      </Card>
    );
  }

  return (
    <ListGroup title={t('passkeys.title')}>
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
