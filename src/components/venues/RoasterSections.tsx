import { StackActions, useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasBeanOnBar } from '../../../domain/map/venueFilter';
import { useCatalogBeans } from '../../hooks/beans/useCatalogBeans';
import { useErrorMessage } from '../../hooks/i18n/useErrorMessage';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useBeanScores } from '../../hooks/matching/useBeanScores';
import { useBeanVenues } from '../../hooks/venues/useBeanVenues';
import type { SpacingToken } from '../../theme/metrics';
import { BeanListItem } from '../beans/BeanListItem';
import { ErrorBanner } from '../shell/ErrorBanner';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { VenueListItem } from './VenueListItem';

const COLLAPSED_ROW_COUNT = 3;

function CollapsibleSection({
  title,
  rows,
  gap,
}: {
  title: string;
  rows: ReactNode[];
  gap: SpacingToken;
}) {
  const { t } = useTranslation('venues');
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) {
    return null;
  }
  const toggleAction = {
    label: isExpanded
      ? t('roaster.showFewer')
      : t('roaster.showAll', { rowCount: rows.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Stack>
      <SectionHeader
        title={title}
        action={rows.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
      />
      <Stack gap={gap}>
        {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
      </Stack>
    </Stack>
  );
}

/** A roaster's beans, and the other venues that have them on bar. */
export function RoasterSections({ roasterId }: { roasterId: string }) {
  const { t } = useTranslation('venues');
  const navigation = useNavigation();
  const { formatList } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const beanScores = useBeanScores();
  const beans = orderBy(
    useCatalogBeans().filter(bean => bean.roasterId === roasterId),
    [bean => beanScores.get(bean.id) ?? 0],
    ['desc'],
  );
  const {
    data: venues,
    errorReason,
    refresh,
  } = useBeanVenues(beans.map(bean => bean.id).sort());

  return (
    <>
      <CollapsibleSection
        title={t('roaster.beans')}
        gap="sm"
        rows={beans.map(bean => (
          <BeanListItem
            key={bean.id}
            bean={bean}
            score={beanScores.get(bean.id)}
            onPress={() => navigation.navigate('Bean', { beanId: bean.id })}
          />
        ))}
      />
      <CollapsibleSection
        title={t('roaster.servedAt')}
        gap="none"
        rows={(venues ?? [])
          .filter(venue => venue.id !== roasterId)
          .map(venue => (
            <VenueListItem
              key={venue.id}
              venue={venue}
              description={formatList(
                beans
                  .filter(bean => hasBeanOnBar(venue, bean.id))
                  .map(bean => bean.name),
              )}
              onPress={() =>
                navigation.dispatch(
                  StackActions.push('Venue', { venueId: venue.id }),
                )
              }
            />
          ))}
      />
      {!venues && (
        <ErrorBanner
          message={errorReason && getErrorMessage(errorReason)}
          onRetry={refresh}
        />
      )}
    </>
  );
}
