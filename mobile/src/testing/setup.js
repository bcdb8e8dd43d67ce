import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React captures a stack trace for each element that it creates, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// The default of 1 s expires when other suites share the CPU, or a screen's code is loaded lazily.
configure({ asyncUtilTimeout: 30_000 });

// @react-navigation/stack causes this warning when it is imported.
const { warn: writeWarning } = console;
jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
  if (!/^InteractionManager has been deprecated/.test(message)) writeWarning(message, ...details);
});

beforeEach(() => AsyncStorage.clear());
