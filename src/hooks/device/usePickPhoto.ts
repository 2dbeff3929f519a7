import { useServices } from '../../context/ServicesContext';
import type { ImageSource, PickedImage } from '../../services/imagePicker';
import { AppError } from '../../utils/errors';
import { useAction } from '../useAction';
import { usePermission } from './usePermission';

/** Returns a function that opens the camera or the photo library. A cancellation calls nothing. */
export function usePickPhoto(
  onPick: (photo: PickedImage) => void,
): (source: ImageSource) => void {
  const { imagePicker } = useServices();
  const cameraPermission = usePermission('camera');

  return useAction(async (source: ImageSource) => {
    if (
      source === 'camera' &&
      (await cameraPermission.request()) !== 'granted'
    ) {
      throw new AppError('photoCameraDenied');
    }
    const photo = await imagePicker.pickImage(source);
    if (photo) {
      onPick(photo);
    }
  }).run;
}
