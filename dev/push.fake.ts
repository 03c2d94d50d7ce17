import type { Push } from '@/lib/services/Services';

import { recordFakeCall } from './callLog';
import { useDevSwitches } from './devSwitches';

/** Records each call and shows no notification. */
export const fakePush: Push = {
  async requestPermission() {
    recordFakeCall('push.requestPermission');
    return useDevSwitches.getState().notifications === 'granted';
  },

  async getToken() {
    recordFakeCall('push.getToken');
    return 'fake-push-token';
  },

  async scheduleDaily(time, firstDate) {
    recordFakeCall('push.scheduleDaily', { time, firstDate });
  },

  async cancelReminders() {
    recordFakeCall('push.cancelReminders');
  },

  addTapListener: () => () => undefined,
};
