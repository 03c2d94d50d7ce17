import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { TextButton } from '@/components/TextButton';
import { spacing } from '@/constants/theme';

import { PHOTO_CREDITS } from '../logic/photoCredits';
import { SettingsPage } from './SettingsPage';
import { SettingsSection } from './SettingsSection';

export function CreditsScreen(): ReactElement {
  return (
    <SettingsPage
      title="Photo credits"
      introduction="Thank you to the people who shared these photos. We resized, converted and sometimes cropped them."
    >
      {PHOTO_CREDITS.map(({ licence, licenceUrl, photos }) => (
        <SettingsSection key={licence} title={licence}>
          <ListCard>
            {photos.map(({ subject, author }) => (
              <View key={subject} style={styles.row}>
                <AppText variant="label">{subject}</AppText>
                <AppText variant="caption" color="textMuted">
                  {author}
                </AppText>
              </View>
            ))}
            {licenceUrl && (
              <TextButton
                label={`Read the ${licence} licence`}
                icon="open-outline"
                onPress={() => void openURL(licenceUrl)}
              />
            )}
          </ListCard>
        </SettingsSection>
      ))}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
