import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/lib/services/ServicesContext';

import type { Settings } from './settingsStore';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settings, (settings) => settings[key]);
}

/** Returns a function that stores changed settings and shows an alert when the write fails. */
export function useSaveSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useServices();
  return useMutation({ mutationFn: (changes: Partial<Settings>) => settings.saveState(changes) })
    .mutate;
}
