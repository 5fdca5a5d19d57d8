import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMemoryDate } from '@/features/memories/utils/memoryDate';
import { ViewerHeader } from '@/features/viewer';
import { useSetting } from '@/lib/settings/useSetting';
import { AppText } from '@/shared/components/AppText';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { useLayout } from '@/shared/hooks/useLayout';
import { commonStrings } from '@/shared/strings/common';
import { MAX_BAR_FONT_SCALE, spacing } from '@/shared/theme/tokens';

import { usePlayback } from '../hooks/usePlayback';
import type { Slide } from '../services/listSlides';
import { MontageControls } from './MontageControls';
import { MontageSpeedSheet } from './MontageSpeedSheet';
import { MontageStage } from './MontageStage';
import { BackdropImage } from './SlideImage';

const MIN_REMAINING_SLIDE_COUNT = 10;

interface MontagePlayerProps {
  title: string;
  /** The slides loaded so far, at least one. */
  slides: Slide[];
  totalSlideCount: number;
  onEndReached: () => void;
  onClose: () => void;
}

export function MontagePlayer({
  title,
  slides,
  totalSlideCount,
  onEndReached,
  onClose,
}: MontagePlayerProps): ReactNode {
  const { isShortWindow } = useLayout();
  const [seconds, setSeconds] = useState(useSetting('montageSeconds'));
  const [isSpeedVisible, setIsSpeedVisible] = useState(false);
  const playback = usePlayback({ slideCount: slides.length, seconds, isSuspended: isSpeedVisible });
  const { slideIndex } = playback;
  const slide = slides[slideIndex];
  const { memoryDate } = slide.memory;
  const position = commonStrings.formatPosition(slideIndex + 1, totalSlideCount);
  const isNearEnd = slides.length - slideIndex < MIN_REMAINING_SLIDE_COUNT;
  const loadMoreSlides = useEffectEvent(onEndReached);

  useEffect(() => {
    if (isNearEnd) loadMoreSlides();
  }, [isNearEnd, slideIndex]);

  return (
    <>
      <BackdropImage image={slide.image} />
      <View style={styles.progress}>
        <ProgressBar progress={(slideIndex + 1) / totalSlideCount} label={position} />
      </View>
      <ViewerHeader title={title} subtitle={position} onClose={onClose} />
      <View style={[styles.body, isShortWindow && styles.sideBySide]}>
        <MontageStage slide={slide} nextSlide={slides.at(slideIndex + 1)} playback={playback} />
        <View style={[styles.footer, isShortWindow && styles.sideFooter]}>
          <View style={styles.caption}>
            <AppText
              variant="headline"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {slide.memory.title}
            </AppText>
            <AppText
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {formatMemoryDate(memoryDate, 'long')}
            </AppText>
          </View>
          <MontageControls
            playback={playback}
            seconds={seconds}
            onPressSpeed={() => setIsSpeedVisible(true)}
            onClose={onClose}
          />
        </View>
      </View>
      <MontageSpeedSheet
        visible={isSpeedVisible}
        seconds={seconds}
        onChange={setSeconds}
        onClose={() => setIsSpeedVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.page, paddingTop: spacing.xs },
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  footer: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.md,
  },
  sideFooter: { width: 300, justifyContent: 'center' },
  // Room for a title of two lines, so that the stage keeps its size from slide to slide.
  caption: { minHeight: 90, gap: 2 },
});
