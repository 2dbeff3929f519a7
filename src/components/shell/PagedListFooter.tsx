import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PagedResource } from '../../hooks/data/usePagedRead';
import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { ErrorBanner } from './ErrorBanner';

export function PagedListFooter({
  resource,
}: {
  resource: PagedResource<unknown>;
}) {
  const { t } = useTranslation();
  const { hasMore, loadMore } = resource;

  if (!hasMore) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {loadMore.errorMessage ? (
        <ErrorBanner message={loadMore.errorMessage} onRetry={loadMore.run} />
      ) : (
        <Button
          variant="text"
          label={t('showOlder')}
          isBusy={loadMore.isRunning}
          onPress={loadMore.run}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } });
