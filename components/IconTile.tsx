import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { useColors } from './themedStyles';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = sizes.touchTarget,
}: IconTileProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
