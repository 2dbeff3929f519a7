import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { applyOpacity } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { Icon } from '../../ui/Icon';

const MARKER_SIZE = 34;

interface DayMarkerProps {
  hasBrew: boolean;
  isToday: boolean;
}

export function DayMarker({ hasBrew, isToday }: DayMarkerProps) {
  const styles = useStyles();
  if (hasBrew) {
    return (
      <View
        style={[styles.marker, isToday ? styles.brewedToday : styles.brewed]}
      >
        <Icon
          icon={Check}
          size={16}
          color={isToday ? 'onAccent' : 'onPrimary'}
        />
      </View>
    );
  }
  return (
    <View style={[styles.marker, isToday ? styles.open : styles.missed]}>
      {isToday && <Icon icon={Plus} size={16} color="accent" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    width: MARKER_SIZE,
    maxWidth: '100%',
    aspectRatio: 1,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  brewed: { backgroundColor: colors.primary },
  brewedToday: { backgroundColor: colors.accent },
  open: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.accent },
  missed: { backgroundColor: applyOpacity(colors.primary, 0.12) },
}));
