import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureGlobal } from 'fast-check';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Metro bundles this source. In the CommonJS build, Babel does not recognize its worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
// Otherwise each icon loads its font and renders again outside `act`.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

configureGlobal({ seed: 20270110 });

beforeEach(() => AsyncStorage.clear());
