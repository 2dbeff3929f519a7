import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from './interactions';

export const COMPOSER_LABEL = /Ask or share something|Write a reply/;

export async function sendPost(text: string): Promise<void> {
  await fillField(COMPOSER_LABEL, text);
  await pressButton('Send');
}

export async function waitForTextRemoval(text: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
