import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../ui/EmptyState';

interface EmptyThreadProps {
  isFiltered: boolean;
  onClearFilter: () => void;
}

/** Scrolls, because the composer's keyboard leaves little height. */
export function EmptyThread({ isFiltered, onClearFilter }: EmptyThreadProps) {
  const { t } = useTranslation(['threads', 'common']);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {isFiltered ? (
        <EmptyState
          illustration="search"
          title={t('noAnswersTitle')}
          action={{ label: t('common:clearFilters'), onPress: onClearFilter }}
        />
      ) : (
        <EmptyState
          illustration="thread"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
