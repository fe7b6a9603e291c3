function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setupTests.js'],
    // Reading a global is slow in jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'String', 'Symbol'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // One for each platform. On two cores the default is a single worker.
  maxWorkers: 2,
  // The first test of a run also pays for Babel's transform of React Native.
  testTimeout: 60_000,
};
