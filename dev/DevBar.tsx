import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { queryClient } from '@/lib/query/queryClient';
import { useSession } from '@/modules/auth/data/session';

import { DevMenu } from './DevMenu';
import { useDevSwitches } from './devSwitches';
import { modelStateQuery } from './modelSwitch';
import { useSampleGallery } from './photoPicker.fake';

function useBarLabel(): string {
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  const isPhotoUnknown = useSampleGallery((state) => state.isPhotoUnknown);
  const { data: model } = useQuery(modelStateQuery, queryClient);
  if (!isSignedIn) return 'Dev build · tap for test logins';
  if (model?.isSampleTutor === false) return 'Dev build · real model';
  if (isPhotoUnknown) return 'Sample tutor · no model saw your photo';
  return 'Dev build · a sample tutor is answering';
}

/** A strip under the app that says which tutor answers, and opens the dev menu. */
export function DevBar(): ReactElement | null {
  const styles = useStyles();
  const paddingBottom = spacing.xs + useSafeAreaInsets().bottom;
  const isHidden = useDevSwitches(({ devBar }) => devBar === 'hidden');
  const label = useBarLabel();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (isHidden) return null;
  return (
    <>
      <Touchable onPress={() => setIsMenuOpen(true)} style={[styles.bar, { paddingBottom }]}>
        <Icon name="construct" size={13} color="textMuted" />
        <AppText variant="captionBold" color="textMuted" allowFontScaling={false}>
          {label}
        </AppText>
      </Touchable>
      {isMenuOpen && <DevMenu onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
}));
