import type { ReactNode } from 'react';

import { ProgressOverlay } from '@/shared/components/ProgressOverlay';
import { editorStrings } from '@/shared/strings/editor';
import type { Progress } from '@/shared/utils/progress';

interface PhotoProgressOverlayProps {
  title: string;
  /** Null until work on the first photo starts. */
  progress: Progress | null;
}

export function PhotoProgressOverlay({ title, progress }: PhotoProgressOverlayProps): ReactNode {
  if (!progress || progress.totalCount === 1) return <ProgressOverlay title={title} />;

  const { completedCount, totalCount } = progress;
  return (
    <ProgressOverlay
      title={title}
      message={editorStrings.formatPhotoProgress(completedCount + 1, totalCount)}
      progress={completedCount / totalCount}
    />
  );
}
