import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { useOpenSnap } from '@/modules/snap/ui/useOpenSnap';

const TABS = [
  { route: 'index', label: 'Home', icon: 'home' },
  { route: 'topics', label: 'Topics', icon: 'grid' },
  { route: 'words', label: 'Words', icon: 'albums' },
  { route: 'tutor', label: 'Tutor', icon: 'chatbubbles' },
] as const;

/** Two tabs on each side of the camera button. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const openSnap = useOpenSnap();

  const tabs = TABS.map(({ route, label, icon }) => {
    const isSelected = state.routes[state.index]?.name === route;
    const color = isSelected ? 'primary' : 'textMuted';
    return (
      <Touchable
        key={route}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(route)}
        style={styles.tab}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        <AppText variant="captionBold" color={color} maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      <View role="tablist" style={styles.tabGroup}>
        {tabs.slice(0, 2)}
      </View>
      <IconButton
        icon="camera"
        label="Snap & Learn"
        variant="primary"
        size={54}
        onPress={openSnap}
      />
      <View role="tablist" style={styles.tabGroup}>
        {tabs.slice(2)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs + 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabGroup: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center' },
}));
