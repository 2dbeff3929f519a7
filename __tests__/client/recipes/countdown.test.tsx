import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  applyPlayerCommand,
  createSession,
} from '../../../domain/recipes/brewSession';
import { Countdown } from '../../../src/components/recipes/player/Countdown';
import { CountdownRing } from '../../../src/components/recipes/player/CountdownRing';
import { buildRecipe } from '../../support/buildRecipe';
import { EnglishProvider } from '../../support/EnglishProvider';

jest.mock('../../../src/hooks/device/useIsAppActive', () => ({
  useIsAppActive: () => true,
}));

afterEach(() => jest.restoreAllMocks());

/** Renders a 30 s step that was paused after 10 s. */
function renderPausedCountdown(fontScale: number): void {
  const window = Dimensions.get('window');
  jest.spyOn(Dimensions, 'get').mockReturnValue({ ...window, fontScale });
  const runningSession = applyPlayerCommand(
    createSession(buildRecipe(), 0),
    'resume',
    0,
  );
  const session = applyPlayerCommand(runningSession, 'pause', 10000);
  render(<Countdown session={session} />, { wrapper: EnglishProvider });
}

it('says that the brew is paused', () => {
  renderPausedCountdown(1);

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

it.each([
  { fontScale: 1, ringCount: 1 },
  { fontScale: 2, ringCount: 0 },
])(
  'shows the time with $ringCount ring at a font scale of $fontScale',
  ({ fontScale, ringCount }) => {
    renderPausedCountdown(fontScale);

    expect(screen.getByRole('timer')).toHaveTextContent('0:20');
    expect(screen.UNSAFE_queryAllByType(CountdownRing)).toHaveLength(ringCount);
  },
);
