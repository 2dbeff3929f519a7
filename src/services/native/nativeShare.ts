import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import type { ShareService } from '../share';

const IMAGE_FILE_NAME = 'Peaberry.png';

async function openShareSheet(options: ShareOptions): Promise<void> {
  // On Android, the library's file provider exposes only the internal cache directory.
  await Share.open({
    ...options,
    failOnCancel: false,
    useInternalStorage: true,
  });
}

export const nativeShare: ShareService = {
  shareText: openShareSheet,
  shareImage: ({ uri, message }) =>
    openShareSheet({
      url: uri,
      message,
      type: 'image/png',
      // Without a name, iOS shares untyped bytes. Android generates a unique name.
      filename: Platform.OS === 'ios' ? IMAGE_FILE_NAME : undefined,
    }),
  async shareTextFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await openShareSheet({ url: file.uri, type: mimeType });
  },
};
