const path = require('node:path');

const ES_MODULES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|react-redux|@reduxjs|immer|@shopify|@gorhom|@notifee';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babel, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      // Jest has no import(), so code that loads on demand is required instead.
      '\\.[jt]sx?$': [babel, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`, ...preset.transformIgnorePatterns.slice(1)],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^@crew-travel/contract/(.*)$': '<rootDir>/../contract/src/$1',
      // The preset's XMLHttpRequest and fetch are stubs; axios for Node reaches the real server.
      '^axios$': path.join(path.dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
    },
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/testing/phoneStandIns.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 300_000,
  // Jest kills a worker that takes half a second to end, which would hide a handle that was left open.
  maxWorkers: 1,
};
