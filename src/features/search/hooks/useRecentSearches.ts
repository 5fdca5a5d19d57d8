import { useServices } from '@/lib/services/ServicesContext';
import { useSaveSettings, useSetting } from '@/lib/settings/useSetting';

import { addRecentSearch } from '../utils/recentSearches';

interface RecentSearchControls {
  /** Newest first. */
  recentQueries: string[];
  recordSearch: (queryText: string) => void;
  clearSearches: () => void;
}

export function useRecentSearches(): RecentSearchControls {
  const services = useServices();
  const recentSearches = useSetting('recentSearches');
  const saveSettings = useSaveSettings();

  return {
    recentQueries: recentSearches.map(({ query }) => query),
    recordSearch: (queryText) =>
      saveSettings({
        recentSearches: addRecentSearch(recentSearches, queryText, services.getCurrentTime()),
      }),
    clearSearches: () => saveSettings({ recentSearches: [] }),
  };
}
