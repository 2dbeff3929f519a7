import type { MediaFile } from './mediaStore';

export type ImageSource = 'camera' | 'library';

export interface PickedImage extends MediaFile {
  /** Displays the image before its upload. */
  uri: string;
}

export interface ImagePickerService {
  /**
   * Returns a JPEG of at most `MAX_MEDIA_BYTES` without location metadata, or `undefined` when
   * the user cancels. The `camera` source rejects without the camera permission.
   */
  pickImage(source: ImageSource): Promise<PickedImage | undefined>;
}
