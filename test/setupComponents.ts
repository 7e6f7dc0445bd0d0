import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// react-native-modal triggers this deprecation warning once in every test file.
const printWarning = console.warn;
console.warn = (message, ...args) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...args);
  }
};

// Every component test starts at noon on Wednesday 9 June 2027, local time.
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 5, 9, 12) }));
