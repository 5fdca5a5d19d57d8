import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import { useMemory } from '@/features/memories';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { viewerStrings } from '@/shared/strings/viewer';
import { ImmersiveThemeProvider } from '@/shared/theme/ImmersiveThemeProvider';

import { ImageViewer } from '../components/ImageViewer';
import { ViewerPlaceholder } from '../components/ViewerPlaceholder';

interface ViewerScreenProps {
  memoryId: string;
  imageId: string | undefined;
}

export function ViewerScreen({ memoryId, imageId }: ViewerScreenProps): ReactNode {
  const goBack = useGoBack();
  const { data: memory, isPending, error, refetch } = useMemory(memoryId);

  return (
    <ImmersiveThemeProvider>
      <Screen>
        {memory?.images.length ? (
          <ImageViewer images={memory.images} initialImageId={imageId} onClose={goBack} />
        ) : (
          <ViewerPlaceholder isLoading={isPending} error={error} onRetry={refetch} onClose={goBack}>
            <EmptyState
              icon={ImageOff}
              title={viewerStrings.missingTitle}
              message={viewerStrings.missingMessage}
            />
          </ViewerPlaceholder>
        )}
      </Screen>
    </ImmersiveThemeProvider>
  );
}
