// Separate from the app's configuration, because only .ci/run-ndi-tests may run these tests.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/ndi'],
  testEnvironment: 'node',
  testTimeout: 120_000,
  maxWorkers: 1,
};
