import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import type { QueueSummary } from '../../hooks/curation/useCuratorQueues';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { StateIllustration } from '../artwork/StateIllustration';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';
import { TileRow } from '../ui/TileRow';

export function QueueOverview({
  summary: { counts, totalCount, oldestAt },
}: {
  summary: QueueSummary;
}) {
  const { t } = useTranslation(['curation', 'threads']);
  const { formatNumber, formatRelativeTime } = useFormatters();
  const { navigate } = useNavigation();
  const chevron = <Icon icon={ChevronRight} size={18} />;

  return (
    <>
      <Card isHero tone={oldestAt === undefined ? 'tertiary' : 'primary'}>
        <Row gap="md">
          <Stack gap="xs" isExpanded>
            <AppText variant="overline">{t('waiting')}</AppText>
            <AppText variant="headlineLarge">
              {formatNumber(totalCount)}
            </AppText>
            <AppText>
              {oldestAt === undefined
                ? t('allDone')
                : t('oldest', { time: formatRelativeTime(oldestAt) })}
            </AppText>
          </Stack>
          <StateIllustration
            name={oldestAt === undefined ? 'allDone' : 'business'}
            size={96}
          />
        </Row>
      </Card>
      <TileRow>
        <StatTile
          icon={MapPinPlus}
          value={formatNumber(counts.venues)}
          label={t('venues.title')}
          trailing={chevron}
          onPress={() => navigate('VenueQueue')}
        />
        <StatTile
          icon={KeyRound}
          value={formatNumber(counts.claims)}
          label={t('claims.title')}
          trailing={chevron}
          onPress={() => navigate('ClaimQueue')}
        />
      </TileRow>
      <TileRow>
        <StatTile
          icon={PencilLine}
          value={formatNumber(counts.edits)}
          label={t('edits.title')}
          trailing={chevron}
          onPress={() => navigate('EditQueue')}
        />
        <StatTile
          icon={Flag}
          value={formatNumber(counts.reports)}
          label={t('threads:queue.title')}
          trailing={chevron}
          onPress={() => navigate('ReportQueue')}
        />
      </TileRow>
    </>
  );
}
