import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';
import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { deviceAudioPlayer } from '@/lib/services/audioPlayer';
import { deviceSpeech } from '@/lib/services/deviceSpeech';
import type { Services, SpeechRecognition } from '@/lib/services/Services';
import { secureSessionStorage } from '@/lib/services/sessionStorage';

import { browserAudioPlayer } from './audioPlayer.fake';
import { fakeBilling } from './billing.fake';
import { recordFakeCall } from './callLog';
import { browserDeviceSpeech } from './deviceSpeech.fake';
import { DEV_SESSION_KEY } from './devSwitchValues';
import { browserPhotoPicker, phonePhotoPicker } from './photoPicker.fake';
import { fakePush } from './push.fake';
import { fakeSpeechRecognition } from './speechRecognition.fake';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT;

/** expo-speech-recognition throws at import in Expo Go, which lacks its native module. */
function loadSpeechRecognition(): SpeechRecognition {
  if (!requireOptionalNativeModule('ExpoSpeechRecognition')) return fakeSpeechRecognition;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@/lib/services/speechRecognition').deviceSpeechRecognition;
}

function createPhoneServices(): Services {
  const bundlerHost = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
  return {
    apiUrl: `http://${bundlerHost}:${API_PORT}`,
    sessionStorage: secureSessionStorage,
    billing: fakeBilling,
    push: fakePush,
    photoPicker: phonePhotoPicker,
    audioPlayer: deviceAudioPlayer,
    deviceSpeech,
    speechRecognition: loadSpeechRecognition(),
    openSystemSettings: openSettings,
  };
}

function createBrowserServices(): Services {
  return {
    apiUrl: `http://${location.hostname}:${API_PORT}`,
    sessionStorage: {
      read: () => AsyncStorage.getItem(DEV_SESSION_KEY),
      write: (serializedSession) => AsyncStorage.setItem(DEV_SESSION_KEY, serializedSession),
      clear: () => AsyncStorage.removeItem(DEV_SESSION_KEY),
    },
    billing: fakeBilling,
    push: fakePush,
    photoPicker: browserPhotoPicker,
    audioPlayer: browserAudioPlayer,
    deviceSpeech: browserDeviceSpeech,
    speechRecognition: fakeSpeechRecognition,
    openSystemSettings: async () => recordFakeCall('openSystemSettings'),
  };
}

export const devServices = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
