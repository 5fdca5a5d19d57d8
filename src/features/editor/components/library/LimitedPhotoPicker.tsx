import { useMutation } from '@tanstack/react-query';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LimitedPhotoLibrary, PickedPhoto } from '@/lib/services/photoLibrary';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { Notice } from '@/shared/components/Notice';
import { useExclusiveMutate } from '@/shared/hooks/useExclusiveMutate';
import { useToast } from '@/shared/hooks/useToast';
import { editorStrings } from '@/shared/strings/editor';
import { spacing } from '@/shared/theme/tokens';

import { usePermittedPhotos } from '../../hooks/usePermittedPhotos';
import { PhotoGrid } from './PhotoGrid';

const strings = editorStrings.library;

interface LimitedPhotoPickerProps {
  library: LimitedPhotoLibrary;
  selectionLimit: number;
  onChoose: (photos: PickedPhoto[]) => void;
}

export function LimitedPhotoPicker({
  library,
  selectionLimit,
  onChoose,
}: LimitedPhotoPickerProps): ReactNode {
  const { showToast } = useToast();
  const { photos, error, loadNextPage, retry } = usePermittedPhotos(library);
  const [tappedIds, setTappedIds] = useState<string[]>([]);
  // "Select more" can also withdraw a photo that is selected here.
  const selectedIds = tappedIds.filter((id) => photos?.some((photo) => photo.id === id));
  const { mutate: selectMore } = useMutation({ mutationFn: () => library.selectMorePhotos() });
  const download = useMutation({
    mutationFn: () => Promise.all(selectedIds.map((id) => library.loadPhoto(id))),
  });
  const confirmSelection = useExclusiveMutate(download, onChoose);
  const selectMoreAction = { label: strings.selectMore, onPress: () => selectMore() };

  function togglePhoto(photoId: string): void {
    if (selectedIds.includes(photoId)) setTappedIds(selectedIds.filter((id) => id !== photoId));
    else if (selectedIds.length < selectionLimit) setTappedIds([...selectedIds, photoId]);
    else showToast(strings.formatSelectionLimit(selectionLimit));
  }

  if (error) return <ErrorState title={strings.errorTitle} error={error} onRetry={retry} />;
  if (photos?.length === 0) {
    return (
      <EmptyState
        icon={Images}
        title={strings.limitedEmptyTitle}
        message={strings.limitedEmptyMessage}
      >
        <Button {...selectMoreAction} />
      </EmptyState>
    );
  }
  return (
    <>
      <Notice message={strings.limitedMessage} action={selectMoreAction} style={styles.inset} />
      <PhotoGrid
        photos={photos}
        selectedIds={selectedIds}
        onToggle={togglePhoto}
        onEndReached={loadNextPage}
      />
      <Button
        label={download.isPending ? strings.loading : strings.formatAddSelected(selectedIds.length)}
        disabled={selectedIds.length === 0}
        isBusy={download.isPending}
        onPress={() => confirmSelection()}
        style={styles.inset}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
});
