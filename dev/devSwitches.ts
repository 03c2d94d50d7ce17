import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_DEV_SWITCHES, DEV_SWITCHES_KEY, type DevSwitches } from './devSwitchValues';

export const useDevSwitches = create<DevSwitches>()(
  persist(() => DEFAULT_DEV_SWITCHES, {
    name: DEV_SWITCHES_KEY,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
