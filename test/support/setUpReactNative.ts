import { performance as nodePerformance } from 'node:perf_hooks';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's `performance.now` has whole milliseconds, and records each of React's calls.
performance.now = () => nodePerformance.now();
