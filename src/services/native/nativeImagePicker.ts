import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import {
  MAX_MEDIA_BASE64_LENGTH,
  MAX_MEDIA_BYTES,
} from '../../../domain/media/media';
import type { ImagePickerService, PickedImage } from '../imagePicker';

const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  assetRepresentationMode: 'compatible',
};

/** Encodes the pixels anew, which drops all metadata, at the best quality that fits the limit. */
async function encodeJpeg(sourceUri: string): Promise<PickedImage> {
  const image = await ImageManipulator.manipulate(sourceUri).renderAsync();
  for (const compress of JPEG_QUALITIES) {
    const { uri, base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress,
      base64: true,
    });
    if (base64 && base64.length <= MAX_MEDIA_BASE64_LENGTH) {
      return { uri, base64 };
    }
  }
  throw new RangeError(
    `The image exceeds ${MAX_MEDIA_BYTES} bytes at the lowest quality`,
  );
}

export const nativeImagePicker: ImagePickerService = {
  async pickImage(source) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, assets, errorCode, errorMessage } =
      await launchPicker(PICKER_OPTIONS);
    if (didCancel) {
      return undefined;
    }
    const sourceUri = assets?.[0]?.uri;
    if (!sourceUri) {
      throw new Error(
        `The ${source} picker failed with ${errorCode}: ${errorMessage}`,
      );
    }
    return encodeJpeg(sourceUri);
  },
};
