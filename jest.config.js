const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
];

function createComponentProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setupProperties.ts', '<rootDir>/test/setupComponents.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,test,dev,scripts}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setupProperties.ts'],
    },
    createComponentProject('ios'),
    createComponentProject('android'),
  ],
};
