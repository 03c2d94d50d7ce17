import { type ReactElement, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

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
  viewer: { flex: 1, backgroundColor: colors.photoBackdrop },
  closeButton: { position: 'absolute', left: spacing.screen },
}));
