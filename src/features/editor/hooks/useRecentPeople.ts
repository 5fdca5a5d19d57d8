import { listRecentPeople } from '@/features/memories/services/listRecentPeople';
import type { Label } from '@/features/memories/types';
import { useArchiveQuery } from '@/lib/query/useArchiveQuery';

import type { LabelField } from '../types';

/** Lists the people last used in `field`. It is empty while loading and for tags and occasions. */
export function useRecentPeople(field: LabelField): Label[] {
  const { data } = useArchiveQuery(
    ['recentPeople', field],
    (services) => listRecentPeople(services, field === 'senders' ? 'sender' : 'recipient'),
    { enabled: field === 'senders' || field === 'recipients' },
  );
  return data ?? [];
}
