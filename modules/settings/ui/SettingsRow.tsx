import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import { spacing, type Tone } from '@/constants/theme';

interface SettingsRowProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  detail?: string;
  /** Makes the whole row a button with a chevron. */
  onPress?: () => void;
}

/** `children` is a control or a value at the end of the row. */
export function SettingsRow({
  icon,
  tone,
  label,
  detail,
  onPress,
  children,
}: PropsWithChildren<SettingsRowProps>): ReactElement {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} size={38} />
      <View style={styles.text}>
        <AppText variant="row" color={tone === 'danger' && onPress ? 'danger' : 'text'}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
