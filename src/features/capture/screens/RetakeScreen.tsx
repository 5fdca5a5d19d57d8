import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import {
  replaceCapturedImage,
  saveDraft,
  startEditDraft,
  useDraftServices,
  type Draft,
} from '@/features/editor';
import { getDraft } from '@/features/editor/services/draftStore';
import { findImage, listNewImages } from '@/features/editor/utils/draftContent';
import type { ImageRole } from '@/features/images/types';
import { AppText } from '@/shared/components/AppText';
import { ProgressOverlay } from '@/shared/components/ProgressOverlay';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { captureStrings } from '@/shared/strings/capture';
import { commonStrings } from '@/shared/strings/common';
import { editorStrings } from '@/shared/strings/editor';

import { CameraGate } from '../components/CameraGate';
import { CaptureLayout } from '../components/CaptureLayout';
import { ShutterRow } from '../components/ShutterRow';
import { Viewfinder } from '../components/Viewfinder';
import { useCamera } from '../hooks/useCamera';

interface RetakeScreenProps {
  memoryId: string;
  imageId: string;
  role: ImageRole;
}

/** After a failed save, the draft holds the earlier retake in place of `imageId`. */
function getReplacedImageId(draft: Draft, imageId: string, role: ImageRole): string {
  if (findImage(draft.content.images, imageId)) return imageId;
  return listNewImages(draft).find((image) => image.role === role)?.id ?? imageId;
}

/** Replaces one image of a saved memory with one capture. */
export function RetakeScreen({ memoryId, imageId, role }: RetakeScreenProps): ReactNode {
  const services = useDraftServices();
  const goBack = useGoBack();

  async function replaceImage(uri: string): Promise<void> {
    const draftId = await startEditDraft(services, memoryId);
    const replacedId = getReplacedImageId(getDraft(services, draftId), imageId, role);
    await replaceCapturedImage(services, draftId, replacedId, uri);
  }

  // After a failed save the new image stays in the edit draft, which Gallery offers to continue.
  const save = useMutation({ mutationFn: () => saveDraft(services, memoryId) });
  const camera = useCamera(replaceImage, () => save.mutate(undefined, { onSettled: goBack }));

  return (
    <CameraGate camera={camera}>
      <CaptureLayout
        camera={camera}
        title={
          <AppText role="heading" variant="title">
            {commonStrings.roles[role]}
          </AppText>
        }
        viewfinder={
          <Viewfinder camera={camera} role={role} instruction={captureStrings.retakeStep} />
        }
        overlay={save.isPending && <ProgressOverlay title={editorStrings.details.saving} />}
        onClose={goBack}
      >
        <ShutterRow camera={camera} />
      </CaptureLayout>
    </CameraGate>
  );
}
