import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AnyBean } from '../../../domain/beans/types';
import { LabBeanRow } from '../../components/matching/LabBeanRow';
import { LabEmptyState } from '../../components/matching/LabEmptyState';
import { LabListHeader } from '../../components/matching/LabListHeader';
import { LabSkeleton } from '../../components/matching/LabSkeleton';
import { ResourceView } from '../../components/shell/ResourceView';
import { TabHeader } from '../../components/shell/TabHeader';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { PullToRefresh } from '../../components/ui/PullToRefresh';
import { Screen } from '../../components/ui/Screen';
import { useScreenContentInsets } from '../../components/ui/useScreenContentInsets';
import { VirtualList } from '../../components/ui/VirtualList';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useLab } from '../../hooks/matching/useLab';
import { SPACING } from '../../theme/metrics';

export function LabScreen() {
  const { t } = useTranslation(['matching', 'common']);
  const lab = useLab();
  const contentInsets = useScreenContentInsets();
  const { isRefreshing, onRefresh } = usePullToRefresh(lab);
  const listRef = useRef<FlashListRef<AnyBean>>(null);
  useScrollToTop(listRef);

  function toggleSearch() {
    listRef.current?.scrollToTop();
    lab.toggleSearch();
  }

  const searchButton = lab.isOn && lab.hasBeans && (
    <IconButton
      icon={lab.isSearchVisible ? X : Search}
      label={lab.isSearchVisible ? t('common:close') : t('common:search')}
      onPress={toggleSearch}
    />
  );
  const hiddenBeansNote =
    lab.hiddenCount > 0 ? (
      <AppText variant="bodySmall" isMuted align="center">
        {t('lab.hidden', { count: lab.hiddenCount })}
      </AppText>
    ) : null;

  return (
    <Screen
      layout="list"
      header={<TabHeader title={t('common:tabs.Lab')} actions={searchButton} />}
    >
      <ResourceView resource={lab.resource} skeleton={<LabSkeleton />}>
        {() => (
          <VirtualList
            ref={listRef}
            data={lab.beans}
            keyExtractor={bean => bean.id}
            renderItem={({ item: bean }) => (
              <View style={styles.row}>
                <LabBeanRow
                  bean={bean}
                  isScored={lab.isOn}
                  {...lab.detailsByBeanId?.get(bean.id)}
                />
              </View>
            )}
            ListHeaderComponent={<LabListHeader lab={lab} />}
            ListFooterComponent={
              lab.resultCount === 0 ? (
                <LabEmptyState lab={lab} />
              ) : (
                hiddenBeansNote
              )
            }
            contentContainerStyle={contentInsets}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            // Otherwise the list would follow a row that a new rating moves.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={
              <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
            }
          />
        )}
      </ResourceView>
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.md } });
