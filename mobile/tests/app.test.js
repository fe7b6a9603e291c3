// The whole-app suites share one test file, because jest loads React Native and the app again for
// each file, which takes as long as a suite's tests. To run one suite: npx jest -t '^ios guides '
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { endServerProcess, forkServerProcess } from '../testing/forkedServer';

const SUITE_SUFFIX = '.suite.js';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
// The real component, with its renders recorded.
jest.mock('../components/rooms/RoomCard', () =>
  jest.fn(jest.requireActual('../components/rooms/RoomCard').default),
);

beforeAll(forkServerProcess);
afterAll(endServerProcess);
beforeEach(() => {
  // The calls that the preset's mocks record would keep every rendered tree in memory.
  jest.clearAllMocks();
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
});

const suiteNames = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith(SUITE_SUFFIX))
  .map((fileName) => basename(fileName, SUITE_SUFFIX));

describe.each(suiteNames)(`${Platform.OS} %s`, (suiteName) => {
  require(`./${suiteName}${SUITE_SUFFIX}`);
});
