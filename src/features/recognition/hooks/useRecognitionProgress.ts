import { useQuery } from '@tanstack/react-query';

import { ARCHIVE_QUERY_KEY } from '@/lib/query/refreshOnArchiveChange';
import { useServices } from '@/lib/services/ServicesContext';

import {
  getRecognitionProgress,
  type RecognitionProgress,
} from '../services/getRecognitionProgress';

const POLL_INTERVAL_MS = 1000;

/** Polls while images are pending, because a re-run emits few change events. */
export function useRecognitionProgress(): RecognitionProgress | undefined {
  const services = useServices();
  return useQuery({
    queryKey: [ARCHIVE_QUERY_KEY, 'recognitionProgress'],
    queryFn: () => getRecognitionProgress(services),
    refetchInterval: ({ state }) => (state.data?.pendingCount ? POLL_INTERVAL_MS : false),
  }).data;
}
