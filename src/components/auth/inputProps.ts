import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const PHONE_INPUT_PROPS = {
  inputMode: 'tel',
  autoComplete: 'tel',
} satisfies TextInputProps;

export const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'done',
} satisfies TextInputProps;

export const NAME_INPUT_PROPS = {
  autoComplete: 'name',
  autoCapitalize: 'words',
} satisfies TextInputProps;
