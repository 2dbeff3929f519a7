import { getLastArgument } from '../../support/mockNativeLibraries';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { printAsync } from 'expo-print';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { Passkey } from 'react-native-passkey';
import Share from 'react-native-share';
import { MAX_MEDIA_BASE64_LENGTH } from '../../../domain/media/media';
import { createNativeGoogleSignIn } from '../../../src/services/native/createNativeGoogleSignIn';
import { nativeImagePicker } from '../../../src/services/native/nativeImagePicker';
import { nativePasskeys } from '../../../src/services/native/nativePasskeys';
import { nativePrint } from '../../../src/services/native/nativePrint';
import { nativeShare } from '../../../src/services/native/nativeShare';

describe('sharing', () => {
  it('tells the library that a cancellation is not a failure', async () => {
    await nativeShare.shareText({
      message: 'V60',
      url: 'peaberry://recipe/v60',
    });

    expect(getLastArgument(Share.open)).toMatchObject({
      message: 'V60',
      url: 'peaberry://recipe/v60',
      failOnCancel: false,
    });
  });

  it('shares an image from internal storage', async () => {
    await nativeShare.shareImage({ uri: 'data:image/png;base64,AA==' });

    expect(getLastArgument(Share.open)).toMatchObject({
      url: 'data:image/png;base64,AA==',
      useInternalStorage: true,
    });
  });

  it.each([
    ['ios', 'Peaberry.png'],
    ['android', undefined],
  ])('on %s, gives an image the file name %s', async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await nativeShare.shareImage({ uri: 'data:image/png;base64,AA==' });

    expect(getLastArgument(Share.open).filename).toBe(expected);
  });

  it('resolves when the user cancels', async () => {
    jest
      .mocked(Share.open)
      .mockResolvedValueOnce({ success: false, dismissedAction: true });

    await expect(
      nativeShare.shareText({ message: 'V60' }),
    ).resolves.toBeUndefined();
  });

  it('shares text as a file with its name', async () => {
    await nativeShare.shareTextFile({
      fileName: 'journal.csv',
      mimeType: 'text/csv',
      content: 'Łódź,東京',
    });

    expect(
      jest.mocked(File).mock.results.at(-1).value.write,
    ).toHaveBeenCalledWith('Łódź,東京');
    expect(getLastArgument(Share.open)).toMatchObject({
      url: 'file:///cache/journal.csv',
      type: 'text/csv',
    });
  });

  it('rejects when the sheet fails', async () => {
    jest.mocked(Share.open).mockRejectedValueOnce(new Error('No activity'));

    await expect(nativeShare.shareText({ message: 'V60' })).rejects.toThrow(
      'No activity',
    );
  });
});

describe('printing', () => {
  it('prints the HTML', async () => {
    jest.mocked(printAsync).mockResolvedValueOnce();

    await nativePrint.printHtml('<p>Card</p>');

    expect(printAsync).toHaveBeenLastCalledWith({ html: '<p>Card</p>' });
  });

  it('resolves when the user cancels', async () => {
    jest
      .mocked(printAsync)
      .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(nativePrint.printHtml('<p>Card</p>')).resolves.toBeUndefined();
  });

  it('rejects when the job fails', async () => {
    const error = { code: 'ERR_PRINTING_JOB_FAILED' };
    jest.mocked(printAsync).mockRejectedValueOnce(error);

    await expect(nativePrint.printHtml('<p>Card</p>')).rejects.toBe(error);
  });
});

describe('the image picker', () => {
  /** Picks an image that fits the size limit only at `maxQuality` or below. */
  function pickImageThatFitsAt(maxQuality: number) {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValueOnce({ assets: [{ uri: 'file:///original.png' }] });
    const saveAsync = async ({ compress, format }) => ({
      uri: `file:///${compress}.${format}`,
      base64: 'A'.repeat(
        MAX_MEDIA_BASE64_LENGTH + (compress > maxQuality ? 4 : 0),
      ),
    });
    jest
      .mocked(ImageManipulator.manipulate)
      .mockReturnValueOnce({ renderAsync: async () => ({ saveAsync }) });
    return nativeImagePicker.pickImage('library');
  }

  it.each([
    [1, 'file:///0.8.jpeg'],
    [0.5, 'file:///0.4.jpeg'],
  ])(
    'encodes an image that fits at quality %s as %s',
    async (maxQuality, expected) => {
      expect((await pickImageThatFitsAt(maxQuality)).uri).toBe(expected);
    },
  );

  it('rejects an image that fits at no quality', async () => {
    await expect(pickImageThatFitsAt(0)).rejects.toThrow(
      'exceeds 500000 bytes',
    );
  });

  it('resolves to undefined when the user cancels', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValueOnce({ didCancel: true });

    expect(await nativeImagePicker.pickImage('library')).toBeUndefined();
  });

  it('rejects a file that cannot be decoded', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValueOnce({ assets: [{ uri: 'file:///broken.png' }] });
    jest.mocked(ImageManipulator.manipulate).mockReturnValueOnce({
      renderAsync: () => Promise.reject(new Error('Could not load the image')),
    });

    await expect(nativeImagePicker.pickImage('library')).rejects.toThrow(
      'Could not load the image',
    );
  });

  it('rejects without the camera permission', async () => {
    jest
      .mocked(launchCamera)
      .mockResolvedValueOnce({ errorCode: 'permission' });

    await expect(nativeImagePicker.pickImage('camera')).rejects.toThrow(
      'permission',
    );
  });
});

describe('Google sign-in', () => {
  const googleSignIn = createNativeGoogleSignIn({
    webClientId: 'web',
    iosClientId: 'ios',
  });

  it.each([
    [{ type: 'success', data: { idToken: 'token' } }, 'token'],
    [{ type: 'cancelled', data: null }, undefined],
  ])('resolves the response %j to %s', async (response, expected) => {
    jest.mocked(GoogleSignin.signIn).mockResolvedValueOnce(response);

    expect(await googleSignIn.requestIdToken()).toBe(expected);
  });

  it('names the setting when the response has no token', async () => {
    jest
      .mocked(GoogleSignin.signIn)
      .mockResolvedValueOnce({ type: 'success', data: { idToken: null } });

    await expect(googleSignIn.requestIdToken()).rejects.toThrow(
      'GOOGLE_WEB_CLIENT_ID',
    );
  });

  it('rejects without Play Services', async () => {
    jest
      .mocked(GoogleSignin.hasPlayServices)
      .mockRejectedValueOnce(new Error('Play services not available'));

    await expect(googleSignIn.requestIdToken()).rejects.toThrow(
      'Play services',
    );
  });
});

describe.each([
  [
    'createCredential',
    'create',
    { challenge: 'Y2g', rp: { id: 'peaberry.test', name: 'Peaberry' } },
    { clientDataJSON: 'e30', attestationObject: 'oA' },
  ],
  [
    'getCredential',
    'get',
    { challenge: 'Y2g', rpId: 'peaberry.test' },
    { clientDataJSON: 'e30', authenticatorData: 'AA', signature: 'MA' },
  ],
])('passkeys.%s', (method, libraryMethod, options, response) => {
  const libraryMock = jest.mocked(Passkey[libraryMethod]);

  it('completes the fields that the server requires', async () => {
    libraryMock.mockResolvedValueOnce({ id: 'aWQ', response });

    const credential = await nativePasskeys[method](options);

    expect(getLastArgument(libraryMock)).toMatchObject(options);
    expect(credential).toEqual({
      id: 'aWQ',
      rawId: 'aWQ',
      type: 'public-key',
      clientExtensionResults: {},
      response,
    });
  });

  it('resolves to undefined when the user cancels', async () => {
    libraryMock.mockRejectedValueOnce({ error: 'UserCancelled' });

    expect(await nativePasskeys[method](options)).toBeUndefined();
  });

  it.each([
    ['NoCredentials', 'passkeyMissing'],
    ['CredentialAlreadyExists', 'passkeyExists'],
    ['NoCreateOption', 'passkeyProviderMissing'],
  ])('rejects %s with the reason %s', async (error, reason) => {
    libraryMock.mockRejectedValueOnce({ error });

    await expect(nativePasskeys[method](options)).rejects.toMatchObject({
      reason,
    });
  });

  it('rejects with an Error for another failure', async () => {
    libraryMock.mockRejectedValueOnce({
      error: 'BadConfiguration',
      message: 'RP ID cannot be validated',
    });

    await expect(nativePasskeys[method](options)).rejects.toThrow(
      'BadConfiguration',
    );
  });
});
