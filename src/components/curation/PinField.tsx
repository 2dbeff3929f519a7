import Move from 'lucide-react-native/icons/move';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../../domain/shared/coordinates';
import { SPACING } from '../../theme/metrics';
import { Chip } from '../ui/Chip';
import { LocationPreview } from './LocationPreview';

export function PinField({
  position,
  onMove,
}: {
  position: Coordinates;
  onMove: () => void;
}) {
  const { t } = useTranslation('curation');

  return (
    <View>
      <LocationPreview position={position} />
      <View style={styles.control}>
        <Chip
          isFloating
          icon={Move}
          label={t('venues.movePin')}
          onPress={onMove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
