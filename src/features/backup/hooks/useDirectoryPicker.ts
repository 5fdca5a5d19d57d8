import { useMutation } from '@tanstack/react-query';

import { useBackupContext } from '../BackupContext';
import type { ExternalEntry } from '../externalStorage';

/** Returns a function that opens the system's directory picker. */
export function useDirectoryPicker(onPick: (directory: ExternalEntry) => void): () => void {
  const { services } = useBackupContext();
  const { mutate, isPending } = useMutation({
    mutationFn: () => services.externalStorage.pickDirectory(),
    onSuccess(directory) {
      if (directory) onPick(directory);
    },
  });
  return () => {
    if (!isPending) mutate();
  };
}
