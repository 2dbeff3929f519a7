import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from './interactions';

export async function submitPassword({
  email,
  password,
}: {
  email: string;
  password: string;
}): Promise<void> {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Signs in on the open sign-in screen and waits until it closes. */
export async function completeSignIn(credentials: {
  email: string;
  password: string;
}): Promise<void> {
  await submitPassword(credentials);
  await waitFor(() =>
    expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen(),
  );
}
