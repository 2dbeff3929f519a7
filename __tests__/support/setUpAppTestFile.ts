import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { Dimensions } from 'react-native';

configure({ asyncUtilTimeout: 20000 });

// The SDK logs each refused write, which some tests cause on purpose.
setLogLevel('silent');

// Replies from the emulators update the app at any time, also between a test's `act` scopes.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React captures a stack trace for every element, and each frame adds to the rendering time.
Error.stackTraceLimit = 5;

// React Native's Jest preset reports 200% text.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
