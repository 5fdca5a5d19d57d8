import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useElementSize } from '@/shared/hooks/useElementSize';
import { spacing } from '@/shared/theme/tokens';

import type { Playback } from '../hooks/usePlayback';
import type { Slide } from '../services/listSlides';
import { PreloadedImage, SlideImage } from './SlideImage';

const MIN_SWIPE_DISTANCE = 30;

interface MontageStageProps {
  slide: Slide;
  nextSlide: Slide | undefined;
  playback: Playback;
}

/** Shows the current image. A tap pauses or resumes, and a swipe changes the image. */
export function MontageStage({ slide, nextSlide, playback }: MontageStageProps): ReactNode {
  const [stageSize, handleLayout] = useElementSize({ width: 300, height: 300 });
  const tap = Gesture.Tap().withTestId('montage-tap').runOnJS(true).onStart(playback.togglePause);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }) =>
      translationX < 0 ? playback.showNext() : playback.showPrevious(),
    );

  return (
    <GestureDetector gesture={Gesture.Race(swipe, tap)}>
      <View collapsable={false} onLayout={handleLayout} style={styles.stage}>
        {nextSlide && <PreloadedImage key={nextSlide.image.id} image={nextSlide.image} />}
        <SlideImage slide={slide} stageSize={stageSize} onVisible={playback.markSlideVisible} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.xl,
    marginVertical: spacing.sm,
  },
});
