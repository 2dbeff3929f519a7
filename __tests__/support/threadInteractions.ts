import { screen, waitFor } from '@testing-library/react-native';
import { listMatchingDocuments } from './database';
import { fillField, pressButton } from './interactions';
import { waitUntil } from './waitUntil';

export const COMPOSER_LABEL = /Ask or share something|Write a reply/;

export async function sendPost(text: string): Promise<void> {
  await fillField(COMPOSER_LABEL, text);
  await pressButton('Send');
}

export async function waitForTextRemoval(text: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Waits until the post with `body` is on the server, and shows on screen without its pending mark. */
export async function waitForSentPost(
  venueId: string,
  body: string,
): Promise<void> {
  await screen.findByText(body);
  await waitUntil(async () =>
    expect(
      await listMatchingDocuments('threadPosts', { venueId }),
    ).toContainEqual(expect.objectContaining({ body })),
  );
  await waitForTextRemoval('Sending');
}
