import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePickPhoto } from '../../hooks/device/usePickPhoto';
import type { PickedImage } from '../../services/imagePicker';
import { ActionSheet } from '../ui/ActionSheet';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

interface PhotoPickerButtonProps {
  label: string;
  isBusy?: boolean;
  onPick: (photo: PickedImage) => void;
}

export function PhotoPickerButton({
  label,
  isBusy,
  onPick,
}: PhotoPickerButtonProps) {
  const { t } = useTranslation('checkIn');
  const pickPhoto = usePickPhoto(onPick);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Row>
      <Button
        variant="outlined"
        size="small"
        icon={Camera}
        label={label}
        isBusy={isBusy}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        actions={[
          {
            label: t('photo.take'),
            icon: Camera,
            onPress: () => pickPhoto('camera'),
          },
          {
            label: t('photo.choose'),
            icon: Images,
            onPress: () => pickPhoto('library'),
          },
        ]}
      />
    </Row>
  );
}
