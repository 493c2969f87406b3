import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { takeContractErrors } from './fakeApi';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => {}) }));
jest.mock('expo-video', () => jest.requireActual('./fakeVideo'));
jest.mock('react-native/Libraries/Lists/FlatList', () =>
  jest.requireActual('./measuredFlatList'),
);

configure({ asyncUtilTimeout: 1_000 });

// Testing Library advances the fake timers while it waits. It is 10:00 in India.
beforeEach(async () => {
  jest.useFakeTimers({
    now: new Date('2027-03-01T04:30:00Z'),
    doNotFake: ['queueMicrotask', 'nextTick'],
  });
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
  const errors = takeContractErrors();
  if (errors.length > 0)
    throw new Error(
      `The fake API differs from server/openapi.json:\n${errors.join('\n')}`,
    );
});
