import { Stack, useIsFocused, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { BatchDetailsBar, SaveFailure } from '@/features/batch';
import { DraftGuard } from '@/features/editor';
import { MAX_IMAGE_COUNT } from '@/features/memories/schema';
import { ProgressOverlay } from '@/shared/components/ProgressOverlay';
import { useAndroidBack } from '@/shared/hooks/useAndroidBack';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { batchStrings } from '@/shared/strings/batch';
import { captureStrings } from '@/shared/strings/capture';
import { memoryStrings } from '@/shared/strings/memories';

import { CameraGate } from '../components/CameraGate';
import { CaptureControls } from '../components/CaptureControls';
import { CaptureLayout } from '../components/CaptureLayout';
import { StepTabs } from '../components/StepTabs';
import { Viewfinder } from '../components/Viewfinder';
import { useCaptureSession, type CaptureSessionOptions } from '../hooks/useCaptureSession';

const FULL_INSTRUCTION = {
  title: captureStrings.fullTitle,
  hint: memoryStrings.formatTooManyImages(MAX_IMAGE_COUNT),
};

function GuidedCapture(options: CaptureSessionOptions): ReactNode {
  const router = useRouter();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const session = useCaptureSession(options);
  const { images, camera, step, batch, isBatch } = session;
  const stepInstruction = step.replacedImage
    ? captureStrings.retakeStep
    : captureStrings.steps[step.role];

  const [failure] = batch.saves.failures;
  // A batch ends in Review, so Android Back opens it and the iOS edge swipe is off.
  useAndroidBack(isFocused && batch.hasItems && !failure, batch.openReview);

  if (failure) return <SaveFailure error={failure.error} onRetry={batch.saves.retryFailures} />;

  return (
    <CameraGate
      camera={camera}
      onUseLibrary={() =>
        router.replace(isBatch ? '/batch/import' : `/draft/${options.draft.id}/library`)
      }
    >
      <Stack.Screen options={{ gestureEnabled: !batch.hasItems }} />
      <CaptureLayout
        camera={camera}
        title={
          <StepTabs
            selectedRole={step.role}
            capturedRoles={images.map(({ role }) => role)}
            onSelect={step.selectRole}
          />
        }
        detailsBar={isBatch && <BatchDetailsBar details={batch.details} />}
        viewfinder={
          <Viewfinder
            camera={camera}
            role={step.role}
            instruction={session.isFull ? FULL_INSTRUCTION : stepInstruction}
          />
        }
        overlay={batch.isOpeningReview && <ProgressOverlay title={batchStrings.saving} />}
        onClose={batch.hasItems ? batch.openReview : goBack}
      >
        <CaptureControls session={session} />
      </CaptureLayout>
    </CameraGate>
  );
}

interface CaptureScreenProps {
  initialDraftId: string;
  startsAsBatch: boolean;
}

export function CaptureScreen({ initialDraftId, startsAsBatch }: CaptureScreenProps): ReactNode {
  // Each item of a batch has its own draft.
  const [draftId, setDraftId] = useState(initialDraftId);

  return (
    <DraftGuard draftId={draftId}>
      {(draft) => (
        <GuidedCapture draft={draft} startsAsBatch={startsAsBatch} onNextDraft={setDraftId} />
      )}
    </DraftGuard>
  );
}
