import fc from 'fast-check';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, so FlashList is given the sizes that it would measure.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
  };
});

fc.configureGlobal({ seed: 20270110 });

// A warning from React or a library fails the test that caused it.
for (const method of ['error', 'warn']) {
  console[method] = (...values) => {
    throw new Error(`Unexpected console.${method}: ${values.join(' ')}`);
  };
}
