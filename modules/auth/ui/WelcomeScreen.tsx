import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PhotoWithMarkers } from '@/components/photo/PhotoWithMarkers';
import { createThemedStyles } from '@/components/themedStyles';
import { radii, spacing } from '@/constants/theme';
import { showToast } from '@/lib/feedback/toasts';
import { useServices } from '@/lib/services/ServicesContext';

import { BrandMark } from './BrandMark';

const PHOTO = {
  source: require('@/assets/photos/tourist-with-camera.jpg'),
  width: 1200,
  height: 800,
};

const WORDS = [
  { label: 'el edificio', position: { x: 0.36, y: 0.27 } },
  { label: 'la cámara', position: { x: 0.56, y: 0.5 } },
  { label: 'el reloj', position: { x: 0.35, y: 0.64 } },
];

const VOICE = { locale: 'es-ES', voiceIndex: 0, rate: 1 };

export function WelcomeScreen(): ReactElement {
  const styles = useStyles();
  const paddingBottom = spacing.lg + useSafeAreaInsets().bottom;
  const isFocused = useIsFocused();
  const { deviceSpeech } = useServices();
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);

  async function playWord(label: string): Promise<void> {
    setSelectedLabel(label);
    const outcome = await deviceSpeech.speak(label, VOICE).catch(() => 'failed');
    if (outcome !== 'finished') showToast({ message: "This phone couldn't say that in Spanish." });
  }

  const markers = WORDS.map((word) => ({
    ...word,
    isSelected: word.label === selectedLabel,
    onPress: () => void playWord(word.label),
  }));

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      {/* The top of the photo is bright in both colour schemes. */}
      {isFocused && <StatusBar style="dark" />}
      <PhotoWithMarkers photo={PHOTO} markers={markers} style={styles.photo} />
      <View style={[styles.panel, { paddingBottom }]}>
        <BrandMark />
        <View style={styles.group}>
          <AppText role="heading" variant="title">
            Your world, in Spanish
          </AppText>
          <AppText color="textMuted">
            Take a photo. Learn its words. Talk about it five minutes later.
          </AppText>
        </View>
        <View style={styles.group}>
          <Button label="Get started" onPress={() => router.navigate('/sign-up')} />
          <Button label="Sign in" variant="secondary" onPress={() => router.navigate('/sign-in')} />
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  photo: { flexGrow: 1, minHeight: 220, borderRadius: 0 },
  panel: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  group: { gap: spacing.sm },
}));
