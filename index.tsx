import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';

import { deviceAudioPlayer } from '@/lib/services/audioPlayer';
import { deviceBilling } from '@/lib/services/billing';
import { deviceSpeech } from '@/lib/services/deviceSpeech';
import { devicePhotoPicker } from '@/lib/services/photoPicker';
import { devicePush } from '@/lib/services/push';
import type { Services } from '@/lib/services/Services';
import { secureSessionStorage } from '@/lib/services/sessionStorage';
import { deviceSpeechRecognition } from '@/lib/services/speechRecognition';
import { Root } from '@/Root';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services: Services = {
  apiUrl: apiUrl.replace(/\/+$/, ''),
  sessionStorage: secureSessionStorage,
  billing: deviceBilling,
  push: devicePush,
  photoPicker: devicePhotoPicker,
  audioPlayer: deviceAudioPlayer,
  deviceSpeech,
  speechRecognition: deviceSpeechRecognition,
  openSystemSettings: openSettings,
};

registerRootComponent(() => <Root services={services} />);
