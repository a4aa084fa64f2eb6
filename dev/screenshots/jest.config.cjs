const path = require('node:path');
const { projects, testTimeout } = require('@sidehill/mobile/jest.config.js');

const [iosProject] = projects;
const supportDirectory = path.join(__dirname, '__tests__/support');

module.exports = {
  ...iosProject,
  testTimeout,
  roots: [__dirname],
  testMatch: ['**/*.scenario.tsx'],
  transform: {
    ...iosProject.transform,
    '\\.png$': path.join(supportDirectory, 'assetTransformer.cjs'),
  },
  setupFilesAfterEnv: [
    ...iosProject.setupFilesAfterEnv,
    path.join(supportDirectory, 'setUpScenarios.ts'),
  ],
};
