import { useMutation } from '@tanstack/react-query';
import { uniq } from 'es-toolkit/array/uniq';
import { Stack, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { PhotoChooser, useChooseSource, useDraftServices } from '@/features/editor';
import { showMessage } from '@/lib/services/alerts';
import type { PickedPhoto } from '@/lib/services/photoLibrary';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { ProgressOverlay } from '@/shared/components/ProgressOverlay';
import { Screen } from '@/shared/components/Screen';
import { useExclusiveMutate } from '@/shared/hooks/useExclusiveMutate';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { batchStrings } from '@/shared/strings/batch';
import { commonStrings } from '@/shared/strings/common';
import { getErrorMessage } from '@/shared/utils/errors';

import { MAX_BATCH_PHOTO_COUNT, PhotoGroupList } from '../components/PhotoGroupList';
import { importPhotoGroups } from '../services/importPhotoGroups';
import { getReviewRoute } from '../utils/getReviewRoute';

const strings = batchStrings.import;

export function BatchImportScreen(): ReactNode {
  const services = useDraftServices();
  const router = useRouter();
  const goBack = useGoBack();
  const chooseSource = useChooseSource(undefined, true);
  const [photos, setPhotos] = useState<PickedPhoto[] | null>(null);
  const [completedCount, setCompletedCount] = useState(0);
  const [abortController] = useState(() => new AbortController());

  const groupImport = useMutation({
    mutationFn: (groups: PickedPhoto[][]) =>
      importPhotoGroups(services, groups, {
        signal: abortController.signal,
        onProgress: setCompletedCount,
      }),
    onSuccess({ items, errors }, groups) {
      if (errors.length === 0) return;
      const paragraphs = [...uniq(errors.map(getErrorMessage)), strings.remainder];
      void showMessage(
        services.alerts,
        strings.formatSaved(items.length, groups.length),
        paragraphs.join('\n\n'),
      );
    },
  });
  const importGroups = useExclusiveMutate(groupImport, ({ items }) =>
    items.length > 0 ? router.replace(getReviewRoute(items, 'library')) : goBack(),
  );

  const overlay = groupImport.isPending && (
    <ProgressOverlay
      title={batchStrings.saving}
      message={commonStrings.formatPosition(completedCount + 1, groupImport.variables.length)}
      progress={completedCount / groupImport.variables.length}
      onCancel={() => abortController.abort()}
    />
  );

  return (
    <Screen isReadableWidth overlay={overlay}>
      <Stack.Screen options={{ gestureEnabled: !groupImport.isPending }} />
      <NavigationBar title={strings.title} onClose={goBack} />
      {photos ? (
        <PhotoGroupList photos={photos} onSave={importGroups} />
      ) : (
        <PhotoChooser
          selectionLimit={MAX_BATCH_PHOTO_COUNT}
          onChoose={setPhotos}
          onCancel={goBack}
          onUseCamera={() => chooseSource('camera')}
        />
      )}
    </Screen>
  );
}
