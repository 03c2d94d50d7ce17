import type { Dispatch, PropsWithChildren, ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Footer } from '@/components/Footer';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, sizes } from '@/constants/theme';
import { playSelectionHaptic } from '@/lib/feedback/haptics';
import { SLOW_RATE } from '@/modules/vocabulary/data/useSpeech';

import type { Playback, PlaybackAction } from '../logic/storyPlayback';

const PLAY_BUTTON_SIZE = 64;
const TOGGLE_WIDTH = 52;

const PLAY_BUTTONS = {
  idle: { icon: 'play', label: 'Play story', action: 'play' },
  playing: { icon: 'pause', label: 'Pause', action: 'pause' },
  paused: { icon: 'play', label: 'Resume', action: 'play' },
  finished: { icon: 'refresh', label: 'Play again', action: 'play' },
} as const;

interface StoryControlsProps {
  playback: Playback;
  dispatch: Dispatch<PlaybackAction>;
  showsTranslation: boolean;
  onToggleTranslation: () => void;
}

export function StoryControls({
  playback: { status, index, sentenceCount, isSlow },
  dispatch,
  showsTranslation,
  onToggleTranslation,
}: StoryControlsProps): ReactElement {
  const styles = useStyles();
  const playButton = PLAY_BUTTONS[status];
  return (
    <Footer style={styles.controls}>
      <Toggle label="Slow playback" isOn={isSlow} onToggle={() => dispatch({ type: 'toggleSlow' })}>
        <AppText variant="label" color={isSlow ? 'onPrimary' : 'text'} allowFontScaling={false}>
          {SLOW_RATE}×
        </AppText>
      </Toggle>
      <IconButton
        icon="play-skip-back"
        label="Previous sentence"
        variant="plain"
        isDisabled={index === 0}
        onPress={() => dispatch({ type: 'playSentence', index: index - 1 })}
      />
      <IconButton
        icon={playButton.icon}
        label={playButton.label}
        variant="primary"
        size={PLAY_BUTTON_SIZE}
        onPress={() => dispatch({ type: playButton.action })}
      />
      <IconButton
        icon="play-skip-forward"
        label="Next sentence"
        variant="plain"
        isDisabled={index === sentenceCount - 1}
        onPress={() => dispatch({ type: 'playSentence', index: index + 1 })}
      />
      <Toggle label="Show translation" isOn={showsTranslation} onToggle={onToggleTranslation}>
        <Icon name="language" color={showsTranslation ? 'onPrimary' : 'text'} />
      </Toggle>
    </Footer>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onToggle: () => void;
}

function Toggle({ label, isOn, onToggle, children }: PropsWithChildren<ToggleProps>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => {
        playSelectionHaptic();
        onToggle();
      }}
      style={[styles.toggle, isOn && styles.activeToggle]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 0 },
  toggle: {
    width: TOGGLE_WIDTH,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  activeToggle: { backgroundColor: colors.primary },
}));
