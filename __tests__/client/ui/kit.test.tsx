import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { createInstance } from 'i18next';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Avatar } from '../../../src/components/ui/Avatar';
import { Button } from '../../../src/components/ui/Button';
import { ListRow } from '../../../src/components/ui/ListRow';
import { OptionSheet } from '../../../src/components/ui/OptionSheet';
import { Sheet } from '../../../src/components/ui/Sheet';
import { StarRatingInput } from '../../../src/components/ui/StarRatingInput';
import { SwitchRow } from '../../../src/components/ui/SwitchRow';
import { TextField } from '../../../src/components/ui/TextField';
import { useConfirmation } from '../../../src/context/ConfirmationContext';
import { ConfirmationProvider } from '../../../src/context/ConfirmationProvider';
import { useSnackbar } from '../../../src/context/SnackbarContext';
import { SnackbarProvider } from '../../../src/context/SnackbarProvider';
import common from '../../../src/i18n/locales/en/common.json';

const i18n = createInstance();

beforeAll(() => i18n.init({ lng: 'en', resources: { en: { common } } }));

afterEach(() => jest.restoreAllMocks());

function Providers({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <SnackbarProvider>
          <BottomSheetModalProvider>
            <ConfirmationProvider>{children}</ConfirmationProvider>
          </BottomSheetModalProvider>
        </SnackbarProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const renderOptions = { wrapper: Providers };

describe('controls', () => {
  it('ignores a press on a busy button', () => {
    const onPress = jest.fn();
    render(<Button label="Save" isBusy onPress={onPress} />, renderOptions);

    fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('ignores a press on a busy row', () => {
    const onPress = jest.fn();
    render(<ListRow title="Export" isBusy onPress={onPress} />, renderOptions);

    fireEvent.press(screen.getByRole('button', { name: 'Export', busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('toggles a switch from its title', () => {
    const onChange = jest.fn();
    render(
      <SwitchRow title="Replies" value onChange={onChange} />,
      renderOptions,
    );

    fireEvent.press(screen.getByText('Replies'));

    expect(onChange).toHaveBeenCalledWith(false);
  });

  it('reports the pressed star', () => {
    const onChange = jest.fn();
    render(
      <StarRatingInput label="Rating" value={null} onChange={onChange} />,
      renderOptions,
    );

    fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));

    expect(onChange).toHaveBeenCalledWith(4);
  });

  it.each([
    [' marta  anna kowalska ', 'MK'],
    ['☕ Łukasz', 'Ł'],
    ['山田 花子', '山花'],
  ])('shows the initials of %p as %p', (name, expected) => {
    render(<Avatar name={name} />);

    expect(
      screen.getByText(expected, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('TextField', () => {
  it('reveals a password on request', () => {
    render(<TextField label="Password" secureTextEntry />, renderOptions);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });

  it('announces an error to VoiceOver', () => {
    render(<TextField label="Title" error="Too long" />, renderOptions);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Too long',
    );
  });

  it('shows the counter near the character limit', () => {
    render(
      <TextField label="Title" value="Morning V" characterLimit={10} />,
      renderOptions,
    );

    expect(screen.getByText('9 / 10')).toBeOnTheScreen();
  });

  it('keeps typed text in a sheet until the new value arrives', async () => {
    render(
      <Sheet isOpen title="Rename" onClose={jest.fn()}>
        <TextField label="Title" value="Guj" />
      </Sheet>,
      renderOptions,
    );

    fireEvent.changeText(await screen.findByLabelText('Title'), 'Guji');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Guji');
  });
});

describe('Sheet', () => {
  it('removes its content when isOpen becomes false', async () => {
    render(<Sheet isOpen title="Filters" onClose={jest.fn()} />, renderOptions);
    await screen.findByText('Filters');

    screen.rerender(
      <Sheet isOpen={false} title="Filters" onClose={jest.fn()} />,
    );

    expect(screen.queryByText('Filters')).toBeNull();
  });

  it('hides a lower sheet from screen readers', async () => {
    render(
      <Sheet isOpen title="Filters" onClose={jest.fn()}>
        <Sheet isOpen title="Roaster" onClose={jest.fn()} />
      </Sheet>,
      renderOptions,
    );

    await screen.findByText('Roaster');

    expect(screen.queryByText('Filters')).toBeNull();
  });

  it('consumes the Android back press and closes', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    render(<Sheet isOpen title="Filters" onClose={onClose} />, renderOptions);
    await screen.findByText('Filters');

    const isConsumed = addEventListener.mock.lastCall?.[1]();

    expect(isConsumed).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('reports the chosen option', async () => {
    const onSelect = jest.fn();
    const options = [{ value: 'light', label: 'Light' }];
    render(
      <OptionSheet
        isOpen
        title="Roast"
        options={options}
        value={null}
        onSelect={onSelect}
        onClose={jest.fn()}
      />,
      renderOptions,
    );

    fireEvent.press(await screen.findByRole('radio', { name: 'Light' }));

    expect(onSelect).toHaveBeenCalledWith('light');
  });
});

describe('useConfirmation', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
    ['Close', false],
  ])('resolves a press on %s to %p', async (name, expected) => {
    const { result } = renderHook(useConfirmation, renderOptions);
    let confirmation: Promise<boolean> | undefined;
    act(() => {
      confirmation = result.current.requestConfirmation({
        title: 'Delete this brew?',
        confirmLabel: 'Delete',
      });
    });

    fireEvent.press(await screen.findByRole('button', { name }));

    await expect(confirmation).resolves.toBe(expected);
  });
});

describe('useSnackbar', () => {
  it('runs the action and hides the snackbar', () => {
    const onPress = jest.fn();
    const { result } = renderHook(useSnackbar, renderOptions);
    act(() =>
      result.current.showSnackbar({
        message: 'Brew deleted',
        action: { label: 'Undo', onPress },
      }),
    );

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Brew deleted')).toBeNull();
  });
});
