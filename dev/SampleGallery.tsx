import { Asset } from 'expo-asset';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/theme';
import { devicePhotoPicker } from '@/lib/services/photoPicker';
import type { PhotoPickResult } from '@/lib/services/Services';

import { useSampleGallery } from './photoPicker.fake';

const photoFiles = require.context('./photos', false, /\.jpg$/);

async function loadSamplePhoto(fileName: string): Promise<PhotoPickResult> {
  const asset = await Asset.fromModule(photoFiles(fileName)).downloadAsync();
  const uri = asset.localUri ?? asset.uri;
  const { width, height } = await Image.loadAsync(uri);
  return { status: 'picked', photo: { uri, width, height } };
}

export function SampleGallery(): ReactElement | null {
  const resolvePick = useSampleGallery((state) => state.resolvePick);
  if (!resolvePick) return null;

  function finishPick(result: PhotoPickResult, isSample: boolean): void {
    const isPhotoUnknown = result.status === 'picked' && !isSample;
    useSampleGallery.setState({ resolvePick: null, isPhotoUnknown });
    resolvePick?.(result);
  }

  return (
    <Sheet label="Sample photos" onClose={() => finishPick({ status: 'cancelled' }, false)}>
      <View>
        <AppText role="heading" variant="heading">
          Sample photos
        </AppText>
        <AppText color="textMuted">
          The sample tutor knows these photos. Unless a real model is connected, any other photo
          gets a sample lesson about a desk.
        </AppText>
      </View>
      <View style={styles.grid}>
        {photoFiles.keys().map((fileName) => (
          <Touchable
            key={fileName}
            aria-label={fileName.replace(/^\.\/|\.jpg$/g, '').replaceAll('-', ' ')}
            onPress={async () => finishPick(await loadSamplePhoto(fileName), true)}
            style={styles.cell}
          >
            <Image source={photoFiles(fileName)} accessibilityLabel="" style={styles.photo} />
          </Touchable>
        ))}
      </View>
      <Button
        label="Choose from this device"
        variant="secondary"
        icon="images"
        onPress={async () => finishPick(await devicePhotoPicker.chooseFromGallery(), false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', aspectRatio: 1, padding: spacing.xs },
  photo: { flex: 1, borderRadius: radii.tile },
});
