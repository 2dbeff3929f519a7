import { v4 as createUuid } from 'uuid';
import type { MediaFile, MediaStore } from '../../src/services/mediaStore';
import samplePhoto from './samplePhoto.json';

interface FakeMediaStore extends MediaStore {
  /** Keyed by URL. */
  files: Map<string, MediaFile>;
  shouldFailUploads: boolean;
}

export function formatJpegDataUri({ base64 }: MediaFile): string {
  return `data:image/jpeg;base64,${base64}`;
}

export function createFakeMediaStore(): FakeMediaStore {
  const mediaStore: FakeMediaStore = {
    files: new Map(),
    shouldFailUploads: false,
    async upload(file) {
      if (mediaStore.shouldFailUploads) {
        throw new Error('The upload failed because shouldFailUploads is set');
      }
      const url = `memory://${createUuid()}`;
      mediaStore.files.set(url, file);
      return url;
    },
    async remove(url) {
      mediaStore.files.delete(url);
    },
    // A seeded URL, or one from before a reload, has no file in memory.
    resolveUri: url =>
      formatJpegDataUri(mediaStore.files.get(url) ?? samplePhoto),
  };
  return mediaStore;
}
