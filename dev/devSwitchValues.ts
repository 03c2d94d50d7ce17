/** The values of each switch that the fakes read. The first is the default. */
export const DEV_SWITCH_VALUES = {
  billing: ['normal', 'refuse', 'timeout', 'unreachable'],
  camera: ['granted', 'denied'],
  microphone: ['granted', 'denied'],
  notifications: ['granted', 'denied'],
  spanishVoice: ['installed', 'missing'],
  devBar: ['shown', 'hidden'],
} as const;

export type DevSwitches = {
  [Name in keyof typeof DEV_SWITCH_VALUES]: (typeof DEV_SWITCH_VALUES)[Name][number];
};

export const DEFAULT_DEV_SWITCHES: DevSwitches = {
  billing: 'normal',
  camera: 'granted',
  microphone: 'granted',
  notifications: 'granted',
  spanishVoice: 'installed',
  devBar: 'shown',
};

export const DEV_SWITCHES_KEY = 'dev:switches';
export const DEV_SESSION_KEY = 'dev:session';
