import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { IconButton } from '@/shared/components/IconButton';
import { commonStrings } from '@/shared/strings/common';
import { montageStrings } from '@/shared/strings/montage';
import { MAX_BAR_FONT_SCALE, spacing } from '@/shared/theme/tokens';

import type { Playback } from '../hooks/usePlayback';

const PLAY_BUTTON_SIZE = 60;
const SIDE_WIDTH = 116;

interface MontageControlsProps {
  playback: Playback;
  seconds: number;
  onPressSpeed: () => void;
  onClose: () => void;
}

export function MontageControls({
  playback,
  seconds,
  onPressSpeed,
  onClose,
}: MontageControlsProps): ReactNode {
  if (playback.hasEnded) {
    return (
      <View style={[styles.row, styles.endRow]}>
        <Button
          label={commonStrings.close}
          variant="secondary"
          onPress={onClose}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.endButton}
        />
        <Button
          label={montageStrings.replay}
          icon={RotateCcw}
          onPress={playback.replay}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.endButton}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.leading}>
        <IconButton
          icon={SkipBack}
          label={montageStrings.previous}
          disabled={playback.slideIndex === 0}
          onPress={playback.showPrevious}
        />
      </View>
      <IconButton
        icon={playback.isPaused ? Play : Pause}
        label={playback.isPaused ? montageStrings.play : montageStrings.pause}
        variant="filled"
        size={PLAY_BUTTON_SIZE}
        isIconFilled
        onPress={playback.togglePause}
      />
      <View style={styles.trailing}>
        <IconButton icon={SkipForward} label={montageStrings.next} onPress={playback.showNext} />
        <Chip
          icon={Timer}
          label={montageStrings.formatShortSeconds(seconds)}
          aria-label={`${montageStrings.speed}, ${montageStrings.formatSeconds(seconds)}`}
          onPress={onPressSpeed}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: 400,
    minHeight: PLAY_BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: '3%',
  },
  // An equal flexBasis centres the play button. Yoga would add a minWidth to one side's share.
  leading: { flexGrow: 1, flexShrink: 1, flexBasis: SIDE_WIDTH, alignItems: 'flex-end' },
  trailing: {
    flexGrow: 1,
    flexBasis: SIDE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  endRow: { columnGap: spacing.xs },
  endButton: { flex: 1 },
});
