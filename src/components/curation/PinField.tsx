import Move from 'lucide-react-native/icons/move';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  createViewport,
  normalizeCoordinates,
  STREET_SPAN_METERS,
} from '../../../domain/map/viewport';
import type { Coordinates } from '../../../domain/shared/coordinates';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import { SPACING } from '../../theme/metrics';
import { PositionPicker } from '../map/PositionPicker';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { LocationPreview } from './LocationPreview';

interface PinFieldProps {
  position: Coordinates;
  onChange: (position: Coordinates) => void;
}

function PinSheet({
  position,
  onChange,
  onClose,
}: PinFieldProps & { onClose: () => void }) {
  const { t } = useTranslation(['curation', 'venues']);
  const camera = useMapCamera(createViewport(position, STREET_SPAN_METERS));

  function confirmPin(): void {
    onChange(normalizeCoordinates(camera.viewport));
    onClose();
  }

  return (
    <Sheet
      isOpen
      isTall
      isScrollable={false}
      onClose={onClose}
      title={t('venues.movePin')}
      footer={
        <Button label={t('venues:suggest.confirmPin')} onPress={confirmPin} />
      }
    >
      <PositionPicker camera={camera} />
    </Sheet>
  );
}

export function PinField(props: PinFieldProps) {
  const { t } = useTranslation('curation');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View>
      <LocationPreview position={props.position} />
      <View style={styles.control}>
        <Chip
          isFloating
          icon={Move}
          label={t('venues.movePin')}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <PinSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
