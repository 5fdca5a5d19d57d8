import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/lib/services/ServicesContext';
import { ListRow } from '@/shared/components/ListRow';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { recognitionStrings } from '@/shared/strings/recognition';

import { useRecognitionProgress } from '../hooks/useRecognitionProgress';
import { confirmRerun } from '../services/confirmRerun';
import type { RecognitionProgress } from '../services/getRecognitionProgress';

function formatProgress({ imageCount, pendingCount, failedCount }: RecognitionProgress): string {
  if (imageCount === 0) return recognitionStrings.noPhotos;
  if (pendingCount > 0) return recognitionStrings.formatRemaining(pendingCount);
  if (failedCount > 0) return recognitionStrings.formatFailed(failedCount);
  return recognitionStrings.rerunFinished;
}

export function RerunRecognitionRow(): ReactNode {
  const services = useServices();
  const progress = useRecognitionProgress();
  const rerun = useMutation({ mutationFn: () => confirmRerun(services) });
  const isRunning = progress !== undefined && progress.pendingCount > 0;

  return (
    <View>
      <ListRow
        title={recognitionStrings.rerun}
        subtitle={progress && formatProgress(progress)}
        hasChevron
        hasDivider={!isRunning}
        disabled={rerun.isPending}
        onPress={() => rerun.mutate()}
      />
      {isRunning && (
        <ProgressBar
          label={recognitionStrings.progressLabel}
          progress={1 - progress.pendingCount / progress.imageCount}
        />
      )}
    </View>
  );
}
