import { useTranslation } from 'react-i18next';
import { RefusedWriteCard } from '../../components/shell/RefusedWriteCard';
import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useRefusedWrites } from '../../hooks/data/useRefusedWrites';

export function RefusedWritesScreen() {
  const { t } = useTranslation('app');
  const writes = useRefusedWrites();

  return (
    <Screen header={<ScreenHeader title={t('refusedWrites.title')} />}>
      {writes.length === 0 ? (
        <EmptyState
          illustration="allDone"
          title={t('refusedWrites.emptyTitle')}
          message={t('refusedWrites.emptyMessage')}
        />
      ) : (
        <AppText variant="bodyLarge" isMuted>
          {t('refusedWrites.intro')}
        </AppText>
      )}
      {[...writes].reverse().map(write => (
        <RefusedWriteCard key={write.writeId} write={write} />
      ))}
    </Screen>
  );
}
