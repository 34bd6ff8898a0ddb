import fc from 'fast-check';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

fc.configureGlobal({ seed: 20270110 });

// A warning from React or a library fails the test that caused it.
for (const method of ['error', 'warn']) {
  console[method] = (...values) => {
    throw new Error(`Unexpected console.${method}: ${values.join(' ')}`);
  };
}
