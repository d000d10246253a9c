require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A list updates its window on a timer, which can fire outside `act`. Jest has
// no layout, so that update changes nothing and can be postponed past the test.
jest.mock('react-native/Libraries/Lists/FlatList', () => {
  const { createElement } = require('react');
  const { default: FlatList } = jest.requireActual(
    'react-native/Libraries/Lists/FlatList',
  );
  return {
    __esModule: true,
    default: props =>
      createElement(FlatList, {
        ...props,
        updateCellsBatchingPeriod: 3_600_000,
      }),
  };
});
