import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { addExample } from '@/features/memories/services/addExample';
import { useServices } from '@/lib/services/ServicesContext';
import { useSaveSettings } from '@/lib/settings/useSetting';

import { useRefetchArchive } from './useRefetchArchive';

interface WelcomeActions {
  addFirstMemory: () => void;
  showExample: () => void;
  isAddingExample: boolean;
}

/** Either action sets `exampleOffered`, after which the welcome card does not return. */
export function useWelcomeActions(): WelcomeActions {
  const services = useServices();
  const router = useRouter();
  const refetchArchive = useRefetchArchive();
  const saveSettings = useSaveSettings();

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      await addExample(services);
      // Gallery must count the example before exampleOffered is set, or its empty state flashes.
      await refetchArchive();
      await services.settings.saveState({ exampleOffered: true });
    },
  });

  function addFirstMemory(): void {
    saveSettings({ exampleOffered: true });
    router.navigate('/add');
  }

  return { addFirstMemory, showExample: () => mutate(), isAddingExample: isPending };
}
