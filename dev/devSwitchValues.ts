/** The values of each switch that the fakes read. The first is the default. */
export const DEV_SWITCH_VALUES = {
  billing: ['normal', 'refuse', 'timeout', 'unreachable'],
  camera: ['granted', 'denied'],
  microphone: ['granted', 'denied'],
  notifications: ['granted', 'denied'],
} as const;

export type DevSwitches = {
  [Name in keyof typeof DEV_SWITCH_VALUES]: (typeof DEV_SWITCH_VALUES)[Name][number];
};

export const DEFAULT_DEV_SWITCHES: DevSwitches = {
  billing: 'normal',
  camera: 'granted',
  microphone: 'granted',
  notifications: 'granted',
};

export const DEV_SWITCHES_KEY = 'dev:switches';
