import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PickedImage } from '../../services/imagePicker';
import { RADIUS, SPACING } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { PhotoPickerButton } from './PhotoPickerButton';

interface PhotoFieldProps {
  photo: PickedImage | undefined;
  onChange: (photo: PickedImage | undefined) => void;
}

export function PhotoField({ photo, onChange }: PhotoFieldProps) {
  const { t } = useTranslation('checkIn');

  if (!photo) {
    return <PhotoPickerButton label={t('photo.add')} onPick={onChange} />;
  }
  return (
    <View>
      <Image
        accessible
        accessibilityLabel={t('photo.label')}
        source={{ uri: photo.uri }}
        style={styles.photo}
      />
      <IconButton
        icon={X}
        label={t('photo.remove')}
        size={36}
        isFloating
        onPress={() => onChange(undefined)}
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 10, borderRadius: RADIUS.large },
  removeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
