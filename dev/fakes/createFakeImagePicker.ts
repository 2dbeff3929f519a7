import type {
  ImagePickerService,
  ImageSource,
  PickedImage,
} from '../../src/services/imagePicker';
import { formatJpegDataUri } from './createFakeMediaStore';
import samplePhoto from './samplePhoto.json';

interface FakeImagePicker extends ImagePickerService {
  /** What `pickImage` returns or throws; `undefined` is a cancellation. */
  result: PickedImage | Error | undefined;
  requestedSources: ImageSource[];
}

export function createFakeImagePicker(): FakeImagePicker {
  const imagePicker: FakeImagePicker = {
    result: { base64: samplePhoto.base64, uri: formatJpegDataUri(samplePhoto) },
    requestedSources: [],
    async pickImage(source) {
      imagePicker.requestedSources.push(source);
      if (imagePicker.result instanceof Error) {
        throw imagePicker.result;
      }
      return imagePicker.result;
    },
  };
  return imagePicker;
}
