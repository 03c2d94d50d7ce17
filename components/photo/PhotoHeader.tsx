import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/theme';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { createThemedStyles } from '../themedStyles';
import { Touchable } from '../Touchable';
import { PhotoImage } from './PhotoImage';
import { PhotoWithMarkers, type PhotoWithMarkersProps } from './PhotoWithMarkers';

/** A cropped photo that opens whole on a tap. Its markers must not have `onPress`. */
export function PhotoHeader({ style, ...photoProps }: PhotoWithMarkersProps): ReactElement {
  const styles = useStyles();
  const top = spacing.md + useSafeAreaInsets().top;
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  return (
    <>
      <Touchable aria-label="Open the whole photo" onPress={() => setIsOpen(true)} style={style}>
        <PhotoWithMarkers {...photoProps} style={StyleSheet.absoluteFill} />
        {!photoProps.isThumbnail && (
          <View style={styles.expandBadge}>
            <Icon name="expand" size={14} color="onHero" />
          </View>
        )}
      </Touchable>
      <Modal
        visible={isOpen}
        animationType="fade"
        statusBarTranslucent
        navigationBarTranslucent
        aria-label="Photo"
        onRequestClose={close}
      >
        <View style={styles.viewer}>
          <StatusBar style="light" />
          <PhotoImage
            photo={photoProps.photo}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.closeButton, { top }]}>
            <IconButton icon="close" label="Close photo" variant="onPhoto" onPress={close} />
          </View>
        </View>
      </Modal>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  expandBadge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.xs + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
  },
  viewer: { flex: 1, backgroundColor: colors.photoBackdrop },
  closeButton: { position: 'absolute', left: spacing.screen },
}));
