import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../../domain/venues/types';
import { useBarActions } from '../../../hooks/business/useBarActions';
import { useBarManager } from '../../../hooks/business/useBarManager';
import { usePullToRefresh } from '../../../hooks/data/usePullToRefresh';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import type { BarEntry } from '../../../hooks/venues/useBarEntries';
import { BeanListItem } from '../../beans/BeanListItem';
import { BeanPickerSheet } from '../../beans/BeanPickerSheet';
import { ReadErrorBanner } from '../../shell/ReadErrorBanner';
import { ResourceView } from '../../shell/ResourceView';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListSkeleton } from '../../ui/ListSkeleton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { BarEntryCard } from './BarEntryCard';
import { BarMethodSheet } from './BarMethodSheet';

interface BarManagerProps {
  venue: Venue;
  /** The bean whose method is being chosen. */
  pickedBeanId: string | undefined;
  onPickBean: (beanId: string | undefined) => void;
}

export function BarManager({
  venue,
  pickedBeanId,
  onPickBean,
}: BarManagerProps) {
  const { t } = useTranslation(['business', 'venues', 'common']);
  const { navigate } = useNavigation();
  const { formatNumber } = useFormatters();
  const venueId = venue.id;
  const { entries, recentEntries, ownBeans, pickedBean } = useBarManager(
    venueId,
    pickedBeanId,
  );
  const { addAction } = useBarActions(venue);
  const refreshProps = usePullToRefresh(entries);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const renderEntry = (entry: BarEntry) => (
    <BarEntryCard key={entry.barItem.id} venue={venue} entry={entry} />
  );

  return (
    <Screen
      {...refreshProps}
      header={<ScreenHeader title={t('bar.title')} subtitle={venue.name} />}
      footer={
        <Button
          icon={Plus}
          label={t('bar.add')}
          isBusy={addAction.isRunning}
          onPress={() => setIsPickerOpen(true)}
        />
      }
    >
      {entries.data && <ReadErrorBanner resource={entries} />}
      <ResourceView resource={entries} skeleton={<ListSkeleton />}>
        {activeEntries =>
          activeEntries.length > 0 ? (
            <>
              <SectionHeader
                title={t('venues:bar.title')}
                detail={formatNumber(activeEntries.length)}
              />
              {activeEntries.map(renderEntry)}
            </>
          ) : (
            <EmptyState
              illustration="beans"
              title={t('bar.emptyTitle')}
              message={t('bar.emptyMessage')}
              isCompact={recentEntries.length + ownBeans.length > 0}
            />
          )
        }
      </ResourceView>
      {recentEntries.length > 0 && <SectionHeader title={t('bar.recent')} />}
      {recentEntries.map(renderEntry)}
      {ownBeans.length > 0 && (
        <SectionHeader
          title={t('bar.ownBeans')}
          action={{
            label: t('common:add'),
            onPress: () => navigate('BeanEditor', { venueId }),
          }}
        />
      )}
      {ownBeans.map(bean => (
        <BeanListItem
          key={bean.id}
          bean={bean}
          onPress={() => navigate('BeanEditor', { venueId, bean })}
        />
      ))}
      <BeanPickerSheet
        isCatalogOnly
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        recentBeanIds={ownBeans.map(bean => bean.id)}
        onSelect={bean => onPickBean(bean.id)}
        addLabel={t('bean.add')}
        onAddBean={initialName =>
          navigate('BeanEditor', { venueId, initialName })
        }
      />
      <BarMethodSheet
        venue={venue}
        bean={pickedBean}
        onSelect={addAction.run}
        onClose={() => onPickBean(undefined)}
      />
    </Screen>
  );
}
