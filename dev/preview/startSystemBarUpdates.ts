const UPDATE_INTERVAL_MS = 200;
const OPAQUE_COLOR = /^rgb\((\d+), (\d+), (\d+)\)$/;
const MAX_DARK_CHANNEL_VALUE = 127;

/** Returns the channels of the background of the topmost screen. A sheet's backdrop is not a screen. */
function findScreenColor(): number[] | undefined {
  return document
    .elementsFromPoint(1, 1)
    .filter(
      element =>
        element.clientHeight === window.innerHeight &&
        !element.closest('[aria-hidden="true"]'),
    )
    .map(element =>
      OPAQUE_COLOR.exec(getComputedStyle(element).backgroundColor),
    )
    .find(match => match !== null)
    ?.slice(1)
    .map(Number);
}

/** Keeps the clock and the home indicator legible on each screen, since react-native-web ignores `StatusBar`. */
export function startSystemBarUpdates(): void {
  setInterval(() => {
    const channels = findScreenColor();
    if (channels) {
      const isDark = Math.max(...channels) <= MAX_DARK_CHANNEL_VALUE;
      document.body.style.setProperty(
        '--system-bar-color',
        isDark ? 'white' : 'black',
      );
    }
  }, UPDATE_INTERVAL_MS);
}
