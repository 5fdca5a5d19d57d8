import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { addExample } from '@/features/memories/services/addExample';
import { ARCHIVE_QUERY_KEY } from '@/lib/query/refreshOnArchiveChange';
import { useServices } from '@/lib/services/ServicesContext';
import { useSaveSettings } from '@/lib/settings/useSetting';

interface WelcomeActions {
  addFirstMemory: () => void;
  showExample: () => void;
  isAddingExample: boolean;
}

/** Either action sets `exampleOffered`, after which the welcome card does not return. */
export function useWelcomeActions(): WelcomeActions {
  const services = useServices();
  const router = useRouter();
  const queryClient = useQueryClient();
  const saveSettings = useSaveSettings();

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      await addExample(services);
      // Gallery must count the example before exampleOffered is set, or its empty state flashes.
      await queryClient.invalidateQueries({ queryKey: [ARCHIVE_QUERY_KEY] });
      await services.settings.saveState({ exampleOffered: true });
    },
  });

  function addFirstMemory(): void {
    saveSettings({ exampleOffered: true });
    router.navigate('/add');
  }

  return { addFirstMemory, showExample: () => mutate(), isAddingExample: isPending };
}
