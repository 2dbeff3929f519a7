import { partition, uniq } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPersonalBean, type AnyBean } from '../../../domain/beans/types';
import { useBeanCatalog } from '../../hooks/beans/useBeanCatalog';
import { useBeanLabels } from '../../hooks/beans/useBeanLabels';
import { useBeanSearch } from '../../hooks/beans/useBeanSearch';
import { joinDetails } from '../../utils/joinDetails';
import { ResourceView } from '../shell/ResourceView';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ListSkeleton } from '../ui/ListSkeleton';
import { NoSearchResults } from '../ui/NoSearchResults';
import { OptionRow } from '../ui/OptionRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { VirtualList } from '../ui/VirtualList';
import { BeanArtwork } from './BeanArtwork';

interface BeanPickerProps {
  /** The picker calls `onClose` itself, before `onSelect` or `onAddBean`. */
  onClose: () => void;
  onSelect: (bean: AnyBean) => void;
  selectedBeanId?: string | null;
  /** Listed first, in this order, followed by personal beans. */
  recentBeanIds?: readonly string[];
  /** Shows a row that adds a bean which is not listed. */
  onAddBean?: (searchText: string) => void;
  addLabel?: string;
  /** Omits personal beans. */
  isCatalogOnly?: boolean;
}

export function BeanPickerSheet({
  isOpen,
  ...pickerProps
}: BeanPickerProps & { isOpen: boolean }) {
  const { t } = useTranslation('beans');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={pickerProps.onClose}
      title={t('picker.title')}
      isTall
      isScrollable={false}
      gap="xs"
    >
      <BeanPicker {...pickerProps} />
    </Sheet>
  );
}

function BeanPicker({
  onClose,
  onSelect,
  selectedBeanId,
  recentBeanIds,
  onAddBean,
  addLabel,
  isCatalogOnly,
}: BeanPickerProps) {
  const { t } = useTranslation('beans');
  const { describeBean } = useBeanLabels();
  const { beans, beansById, resource } = useBeanCatalog();
  const [query, setQuery] = useState('');
  const orderedBeans = useMemo(() => {
    const recentBeans = (recentBeanIds ?? []).flatMap(
      beanId => beansById.get(beanId) ?? [],
    );
    const [personalBeans, catalogBeans] = partition(beans, isPersonalBean);
    return uniq([
      ...recentBeans,
      ...(isCatalogOnly ? [] : personalBeans),
      ...catalogBeans,
    ]);
  }, [beans, beansById, recentBeanIds, isCatalogOnly]);
  const results = useBeanSearch(orderedBeans, query);

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('searchBeans')}
      />
      {onAddBean && (
        <ListRow
          title={addLabel ?? t('picker.addOwn')}
          leading={<IconTile icon={Plus} size={36} />}
          onPress={() => {
            onClose();
            onAddBean(query.trim());
          }}
        />
      )}
      <ResourceView resource={resource} skeleton={<ListSkeleton />}>
        {() => (
          <VirtualList
            data={results}
            keyExtractor={bean => bean.id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={
              orderedBeans.length > 0 ? (
                <NoSearchResults onClear={() => setQuery('')} />
              ) : (
                <NoBeansState />
              )
            }
            renderItem={({ item: bean }) => (
              <OptionRow
                label={bean.name}
                subtitle={joinDetails(bean.roasterName, describeBean(bean))}
                leading={<BeanArtwork bean={bean} width={36} />}
                isSelected={bean.id === selectedBeanId}
                onPress={() => {
                  onClose();
                  onSelect(bean);
                }}
              />
            )}
          />
        )}
      </ResourceView>
    </>
  );
}

function NoBeansState() {
  const { t } = useTranslation('matching');
  return (
    <EmptyState
      illustration="beans"
      title={t('lab.empty.all.title')}
      message={t('lab.empty.all.message')}
      isCompact
    />
  );
}
