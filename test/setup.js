require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15000 });

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The test renderer has no native views, and the bottom sheet warns when it finds no view handle.
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
