// Comes first, because it registers the mocks that the other imports need.
import { getLastArgument } from '../../support/mockNativeLibraries';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { trigger } from 'react-native-haptic-feedback';
import { captureRef } from 'react-native-view-shot';
import {
  Camera,
  useCameraDevice,
  useObjectOutput,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { createFakeCrypto } from '../../../dev/fakes/createFakeCrypto';
import { FakeDateTimePicker } from '../../../dev/fakes/FakeDateTimePicker';
import { createFakeCrashReporter } from '../../../dev/fakes/recordingFakes';
import { DateTimeField } from '../../../src/components/forms/DateTimeField';
import { ServicesContext } from '../../../src/context/ServicesContext';
import { getI18n } from '../../../src/i18n/getI18n';
import { nativeCrypto } from '../../../src/services/native/nativeCrypto';
import { NativeDateTimePicker } from '../../../src/services/native/NativeDateTimePicker';
import { NativeDateTimePicker as AndroidDateTimePicker } from '../../../src/services/native/NativeDateTimePicker.android';
import { nativeHaptics } from '../../../src/services/native/nativeHaptics';
import { NativeScannerView } from '../../../src/services/native/NativeScannerView';
import { nativeViewCapture } from '../../../src/services/native/nativeViewCapture';
import { useQrOutput as useAndroidQrOutput } from '../../../src/services/native/useQrOutput.android';
import { fillField, pressButton } from '../../support/interactions';

describe('the scanner', () => {
  function renderScanner() {
    const callbacks = { onCodeScanned: jest.fn(), onError: jest.fn() };
    render(<NativeScannerView isActive isTorchOn {...callbacks} />);
    return callbacks;
  }

  it('emits only a decoded code on iOS', () => {
    const { onCodeScanned } = renderScanner();
    const { onObjectsScanned } = getLastArgument(useObjectOutput);

    [[], [{ value: undefined }], [{ value: 'code' }]].forEach(objects =>
      onObjectsScanned(objects),
    );

    expect(onCodeScanned.mock.calls).toEqual([['code']]);
  });

  it('emits only a decoded code on Android', () => {
    const onCodeScanned = jest.fn();
    renderHook(() => useAndroidQrOutput({ onCodeScanned, onError: jest.fn() }));
    const { onBarcodeScanned } = getLastArgument(useBarcodeScannerOutput);

    [[], [{ rawValue: undefined }], [{ rawValue: 'code' }]].forEach(barcodes =>
      onBarcodeScanned(barcodes),
    );

    expect(onCodeScanned.mock.calls).toEqual([['code']]);
  });

  it.each([
    [true, 'onStarted', 'on'],
    [true, 'onStopped', undefined],
    [false, 'onStarted', undefined],
  ])(
    'with hasTorch %s, after %s, sets torchMode to %s',
    (hasTorch, event, expected) => {
      jest.mocked(useCameraDevice).mockReturnValue({ hasTorch });
      renderScanner();

      act(() => getLastArgument(Camera)[event]());

      expect(getLastArgument(Camera).torchMode).toBe(expected);
    },
  );

  it('passes on a camera failure', () => {
    const { onError } = renderScanner();
    const error = new Error('No back camera');

    getLastArgument(Camera).onError(error);

    expect(onError).toHaveBeenCalledWith(error);
  });
});

describe('DateTimeField', () => {
  const VALUE = Date.parse('2027-03-04T00:30Z');
  const PICKED_DATE = new Date('2027-03-02T00:30Z');

  async function openPicker(
    DateTimePicker,
    part = 'date',
    crashReporter = createFakeCrashReporter(),
  ) {
    const onChange = jest.fn();
    render(
      <ServicesContext value={{ DateTimePicker, crashReporter }}>
        <I18nextProvider i18n={getI18n('en')}>
          <BottomSheetModalProvider>
            <DateTimeField
              label="Starts"
              mode="dateTime"
              timeZone="Asia/Tokyo"
              value={VALUE}
              onChange={onChange}
            />
          </BottomSheetModalProvider>
        </I18nextProvider>
      </ServicesContext>,
    );
    await pressButton(`Starts: ${part}`);
    return onChange;
  }

  it.each([
    ['date', '2027-03-02', '2027-03-02T00:30Z'],
    ['time', '07:15', '2027-03-03T22:15Z'],
  ])(
    'changes only the %s, in the given time zone',
    async (part, text, expected) => {
      const onChange = await openPicker(FakeDateTimePicker, part);

      await fillField('Date and time picker', text);

      expect(onChange).toHaveBeenCalledWith(Date.parse(expected));
    },
  );

  it('reports a time from the Android dialog', async () => {
    const onChange = await openPicker(AndroidDateTimePicker, 'time');

    act(() =>
      getLastArgument(DateTimePickerAndroid.open).onValueChange(
        {},
        new Date(VALUE + 60_000),
      ),
    );

    expect(onChange).toHaveBeenCalledWith(VALUE + 60_000);
  });

  it('opens the Android dialog again after a cancellation', async () => {
    jest.mocked(DateTimePickerAndroid.open).mockClear();
    await openPicker(AndroidDateTimePicker);

    act(() => getLastArgument(DateTimePickerAndroid.open).onDismiss());
    await pressButton('Starts: date');

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
  });

  it('reports a failure of the Android dialog, which can then open again', async () => {
    const crashReporter = createFakeCrashReporter();
    const error = new Error('The activity is not attached');
    jest.mocked(DateTimePickerAndroid.open).mockClear();
    await openPicker(AndroidDateTimePicker, 'date', crashReporter);

    act(() => getLastArgument(DateTimePickerAndroid.open).onError(error));
    await pressButton('Starts: date');

    expect(crashReporter.errors).toEqual([error]);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['Done', [[PICKED_DATE.getTime()]]],
    ['Close', []],
  ])(
    'on iOS, pressing %s reports the changes %j',
    async (buttonName, expected) => {
      const onChange = await openPicker(NativeDateTimePicker);
      await screen.findByRole('button', { name: 'Done' });

      act(() =>
        getLastArgument(SystemDateTimePicker).onValueChange({}, PICKED_DATE),
      );
      await pressButton(buttonName);

      expect(onChange.mock.calls).toEqual(expected);
    },
  );
});

it('captures a view as a PNG data URI', async () => {
  const viewRef = { current: null };

  await nativeViewCapture.captureView(viewRef);

  expect(captureRef).toHaveBeenCalledWith(viewRef, {
    format: 'png',
    result: 'data-uri',
  });
});

it('rejects when a view cannot be captured', async () => {
  jest
    .mocked(captureRef)
    .mockRejectedValueOnce(new Error('Failed to snapshot'));

  await expect(
    nativeViewCapture.captureView({ current: null }),
  ).rejects.toThrow('Failed to snapshot');
});

it('plays the system feedback for a success', () => {
  nativeHaptics.playFeedback('success');

  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});

it.each([
  ['native', nativeCrypto],
  ['fake', createFakeCrypto()],
])(
  'computes test case 2 of RFC 4231 with the %s HMAC',
  (_name, { computeHmacHex }) => {
    expect(computeHmacHex('Jefe', 'what do ya want for nothing?')).toBe(
      '5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843',
    );
  },
);
