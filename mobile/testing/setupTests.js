import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';

// jest-expo's generated mock returns undefined from randomUUID.
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000, for which the stack navigator uses a deprecated API.
const { major, minor, patch } = ReactNativeVersion;
Platform.constants.reactNativeVersion = { major, minor, patch };

// React's development build captures a stack trace and reads the clock for each element. Jest
// raises the trace's limit to 100 frames, and the preset's clock is a mock that records every call.
Error.stackTraceLimit = 10;
performance.now = Date.now;

// react-query's 5-minute garbage collection timers must not keep jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

configure({ asyncUtilTimeout: 15_000 });

// A real server's messages arrive at any moment, so their renders cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
