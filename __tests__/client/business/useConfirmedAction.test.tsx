import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { ServicesContext } from '../../../src/context/ServicesContext';
import { SnackbarProvider } from '../../../src/context/SnackbarProvider';
import { useConfirmedAction } from '../../../src/hooks/useConfirmedAction';
import { EnglishProvider } from '../../support/EnglishProvider';
import { createGuestClient } from '../../support/users';

function renderConfirmedAction(confirmation: Promise<boolean>) {
  const services = { ...createFakeServices(), firebase: createGuestClient() };
  const performAction = jest.fn(async () => {});
  const { result } = renderHook(
    () => useConfirmedAction(() => confirmation, performAction),
    {
      wrapper: ({ children }: PropsWithChildren) => (
        <ServicesContext value={services}>
          <EnglishProvider>
            <SnackbarProvider>{children}</SnackbarProvider>
          </EnglishProvider>
        </ServicesContext>
      ),
    },
  );
  return { result, performAction };
}

it('is not running while the confirmation is open', async () => {
  const { result } = renderConfirmedAction(new Promise(() => {}));

  await act(async () => {
    result.current.run();
  });

  expect(result.current.isRunning).toBe(false);
});

it.each([
  [true, 1],
  [false, 0],
])(
  'after the answer %p performs the action %i times',
  async (isConfirmed, expectedCallCount) => {
    const { result, performAction } = renderConfirmedAction(
      Promise.resolve(isConfirmed),
    );

    await act(() => result.current.run());

    expect(performAction).toHaveBeenCalledTimes(expectedCallCount);
  },
);
