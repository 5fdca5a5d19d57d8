import { useMutation } from '@tanstack/react-query';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import type { PickedPhoto } from '@/lib/services/photoLibrary';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { useExclusiveMutate } from '@/shared/hooks/useExclusiveMutate';
import { editorStrings } from '@/shared/strings/editor';

import { useDraftServices } from '../../DraftServicesContext';
import { pickPhotos } from '../../services/pickPhotos';

const strings = editorStrings.library;

interface SystemPhotoPickerProps {
  selectionLimit: number;
  draftId?: string;
  onChoose: (photos: PickedPhoto[]) => void;
  onCancel: () => void;
}

/** Opens the system picker at once. Its button is for trying again after a failure. */
export function SystemPhotoPicker({
  selectionLimit,
  draftId,
  onChoose,
  onCancel,
}: SystemPhotoPickerProps): ReactNode {
  const services = useDraftServices();
  const picker = useMutation({
    mutationFn: () => pickPhotos(services, draftId ?? null, selectionLimit),
  });
  const openPicker = useExclusiveMutate(picker, (photos) =>
    photos.length > 0 ? onChoose(photos) : onCancel(),
  );
  const openPickerOnMount = useEffectEvent(() => openPicker());

  useEffect(() => openPickerOnMount(), []);

  return (
    <EmptyState icon={Images} title={strings.chooseTitle} message={strings.chooseMessage}>
      <Button
        label={picker.isPending ? strings.loading : strings.choosePhotos}
        isBusy={picker.isPending}
        onPress={() => openPicker()}
      />
    </EmptyState>
  );
}
