import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { PickedPhoto } from '@/lib/services/photoLibrary';
import { ErrorState } from '@/shared/components/ErrorState';
import { commonStrings } from '@/shared/strings/common';
import { editorStrings } from '@/shared/strings/editor';
import { useTheme } from '@/shared/theme/useTheme';

import { usePhotoAccess } from '../../hooks/usePhotoAccess';
import { LimitedPhotoPicker } from './LimitedPhotoPicker';
import { PhotoAccessDenied } from './PhotoAccessDenied';
import { SystemPhotoPicker } from './SystemPhotoPicker';

interface PhotoChooserProps {
  /** At least 1. `onChoose` can still receive more, because some system pickers ignore it. */
  selectionLimit: number;
  /** Receives the selection at the next launch if Android ends the app behind the picker. */
  draftId?: string;
  onChoose: (photos: PickedPhoto[]) => void;
  onCancel: () => void;
  onUseCamera: () => void;
}

/**
 * The body of a screen that chooses photos. Depending on photo access it opens the system picker,
 * shows the photos shared with the app, or explains how to allow access.
 */
export function PhotoChooser({ onUseCamera, ...pickerProps }: PhotoChooserProps): ReactNode {
  const { colors } = useTheme();
  const { data, error, refetch } = usePhotoAccess();

  if (error)
    return <ErrorState title={editorStrings.library.errorTitle} error={error} onRetry={refetch} />;
  if (!data)
    return (
      <ActivityIndicator
        aria-label={commonStrings.loading}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  if (data.access === 'limited') {
    const { selectionLimit, onChoose } = pickerProps;
    return (
      <LimitedPhotoPicker
        library={data.library}
        selectionLimit={selectionLimit}
        onChoose={onChoose}
      />
    );
  }
  if (data.access === 'denied') return <PhotoAccessDenied onUseCamera={onUseCamera} />;
  return <SystemPhotoPicker {...pickerProps} />;
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
