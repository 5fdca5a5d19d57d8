import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components/Button';
import { captureStrings } from '@/shared/strings/capture';
import { commonStrings } from '@/shared/strings/common';
import { MAX_BAR_FONT_SCALE, spacing } from '@/shared/theme/tokens';

import type { CaptureSession } from '../hooks/useCaptureSession';
import { BatchControl } from './BatchControl';
import { CapturedStrip } from './CapturedStrip';
import { ShutterRow } from './ShutterRow';

export function CaptureControls({ session }: { session: CaptureSession }): ReactNode {
  const { images, camera, step, isBusy, finishItem } = session;
  const canFinish = images.length > 0 && !isBusy;
  // Nothing follows the extra role, so skipping it finishes the item.
  const isLastStep = step.role === 'extra' && !step.replacedImage;

  return (
    <>
      <CapturedStrip
        images={images}
        selectedId={step.replacedImage?.id}
        onRetake={step.startRetake}
        onRemove={session.removeImage}
      >
        {session.isFirstScreen && <BatchControl session={session} />}
      </CapturedStrip>
      <ShutterRow
        camera={camera}
        disabled={isBusy || session.isFull}
        leading={
          <Button
            variant="secondary"
            label={step.replacedImage ? commonStrings.cancel : captureStrings.skip}
            disabled={isLastStep ? !canFinish : isBusy}
            onPress={isLastStep ? finishItem : step.advanceStep}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.button}
          />
        }
        trailing={
          <Button
            label={session.isBatch ? captureStrings.nextItem : commonStrings.done}
            disabled={!canFinish}
            onPress={finishItem}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.button}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xxs },
});
