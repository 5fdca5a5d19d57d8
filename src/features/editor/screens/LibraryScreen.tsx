import { useMutation } from '@tanstack/react-query';
import { Stack, useRouter } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_IMAGE_COUNT } from '@/features/memories/schema';
import { showMessage } from '@/lib/services/alerts';
import type { PickedPhoto } from '@/lib/services/photoLibrary';
import { EmptyState } from '@/shared/components/EmptyState';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { useExclusiveMutate } from '@/shared/hooks/useExclusiveMutate';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { editorStrings } from '@/shared/strings/editor';
import { memoryStrings } from '@/shared/strings/memories';
import type { Progress } from '@/shared/utils/progress';

import { DraftGuard } from '../components/DraftGuard';
import { PhotoChooser } from '../components/library/PhotoChooser';
import { PhotoProgressOverlay } from '../components/PhotoProgressOverlay';
import { useDraftServices } from '../DraftServicesContext';
import { useLeaveDraft } from '../hooks/useLeaveDraft';
import { addPhotos } from '../services/addImages';
import type { Draft } from '../types';
import { describeImportResult } from '../utils/describeImportResult';
import { getRemainingImageCount } from '../utils/draftContent';

export function LibraryScreen({ draftId }: { draftId: string }): ReactNode {
  return <DraftGuard draftId={draftId}>{(draft) => <LibraryImport draft={draft} />}</DraftGuard>;
}

function LibraryImport({ draft }: { draft: Draft }): ReactNode {
  const services = useDraftServices();
  const router = useRouter();
  const goBack = useGoBack();
  // A draft that has images came here from Edit Images, so going back does not leave the flow.
  const [isFirstStep] = useState(!draft.before && draft.content.images.length === 0);
  const [progress, setProgress] = useState<Progress | null>(null);
  const [selectionLimit] = useState(getRemainingImageCount(draft));
  const photoImport = useMutation({
    mutationFn: (photos: PickedPhoto[]) => addPhotos(services, draft.id, photos, setProgress),
  });
  const importPhotos = useExclusiveMutate(photoImport, (result) => {
    const report = describeImportResult(result);
    if (result.addedCount > 0) router.dismissTo(`/draft/${draft.id}/images`);
    if (report) void showMessage(services.alerts, report.title, report.message);
  });
  useLeaveDraft(draft.id, isFirstStep);

  return (
    <Screen
      isReadableWidth
      overlay={
        photoImport.isPending && (
          <PhotoProgressOverlay title={editorStrings.library.importing} progress={progress} />
        )
      }
    >
      <Stack.Screen options={{ gestureEnabled: !photoImport.isPending }} />
      <NavigationBar title={editorStrings.source.library} onClose={goBack} />
      {selectionLimit === 0 ? (
        <EmptyState
          icon={Images}
          title={editorStrings.cannotAddImages}
          message={memoryStrings.formatTooManyImages(MAX_IMAGE_COUNT)}
        />
      ) : (
        <View style={[styles.chooser, photoImport.isPending && styles.hidden]}>
          <PhotoChooser
            selectionLimit={selectionLimit}
            draftId={draft.id}
            onChoose={importPhotos}
            onCancel={goBack}
            onUseCamera={() => router.replace(`/draft/${draft.id}/capture`)}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chooser: { flex: 1 },
  // The chooser stays mounted during an import, because mounting it opens the system picker.
  hidden: { opacity: 0 },
});
