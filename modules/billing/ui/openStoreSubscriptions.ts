import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

const STORE =
  Platform.OS === 'ios'
    ? { name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' }
    : { name: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' };

export const STORE_NAME = STORE.name;

export function openStoreSubscriptions(): void {
  void openURL(STORE.url);
}
