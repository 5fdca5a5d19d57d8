import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise/delay';

import type { PhotoAccessResult } from '@/lib/services/photoLibrary';
import { useServices } from '@/lib/services/ServicesContext';
import { durationsMs } from '@/shared/theme/tokens';

import { useOnForeground } from './useOnForeground';

/** Asks for photo access, and checks again whenever the user returns from the system settings. */
export function usePhotoAccess(): UseQueryResult<PhotoAccessResult> {
  const { photoLibrary } = useServices();
  const query = useQuery({
    queryKey: ['photoAccess'],
    queryFn: async () => {
      // iOS drops a picker that is presented while the source sheet is still being dismissed.
      await delay(durationsMs.medium);
      return photoLibrary.requestAccess();
    },
    gcTime: 0,
  });
  useOnForeground(() => void query.refetch());

  return query;
}
