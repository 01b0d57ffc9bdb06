const {configure} = require('@testing-library/react-native');
const {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} = require('react-native-reanimated');

// SafeAreaProvider renders nothing until it has metrics, which only a device reports.
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: {x: 0, y: 0, width: 360, height: 800},
    insets: {top: 24, right: 0, bottom: 16, left: 0},
  },
}));

setUpTests();

// The bottom sheet passes dependency arrays for the web, and Reanimated warns about each one.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

// Real file and database calls settle between a test's steps, where no act() scope can be open.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Screens wait for real SQLite and real password hashing.
configure({asyncUtilTimeout: 30_000});

// React records a stack trace for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

// The test renderer has no native views, and the bottom sheet warns when it finds no view tag.
beforeEach(() => {
  jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
});
