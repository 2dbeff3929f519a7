import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import type { MapEvents } from '../../../domain/events/selectEvents';
import { usePermission } from '../../hooks/device/usePermission';
import type { Action } from '../../hooks/useAction';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { useIsCompactWidth } from '../ui/useIsCompactWidth';
import { MAP_EDGE_MARGIN } from './MapCarousel';

interface MapControlsProps {
  venueCount: number;
  mapEvents: MapEvents;
  locateAction: Action<[]>;
  onShowList: () => void;
  onShowEvents: () => void;
}

export function MapControls({
  venueCount,
  mapEvents,
  locateAction,
  onShowList,
  onShowEvents,
}: MapControlsProps) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const isCompactWidth = useIsCompactWidth();
  const isDenied = usePermission('location').status === 'denied';

  return (
    <Row style={styles.controls}>
      <Button
        variant="outlined"
        size="small"
        icon={isCompactWidth ? undefined : List}
        label={venueCount > 0 ? t('listWithCount', { venueCount }) : t('list')}
        onPress={onShowList}
        style={[styles.button, styles.listButton]}
      />
      <Button
        variant="outlined"
        size="small"
        icon={isCompactWidth ? undefined : CalendarDays}
        label={
          mapEvents.isInViewport
            ? t('eventCount', { count: mapEvents.events.length })
            : t('nearestEvents')
        }
        onPress={onShowEvents}
        style={styles.button}
      />
      <IconButton
        isFloating
        icon={isDenied ? LocateOff : LocateFixed}
        label={t('locate')}
        isBusy={locateAction.isRunning}
        onPress={locateAction.run}
        style={styles.locateButton}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  controls: { paddingHorizontal: MAP_EDGE_MARGIN, pointerEvents: 'box-none' },
  button: {
    paddingHorizontal: spacing.md,
    borderWidth: 0,
    boxShadow: shadows.control,
  },
  listButton: { flexShrink: 0 },
  locateButton: { marginLeft: 'auto' },
}));
