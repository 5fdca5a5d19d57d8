import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { delay, noop } from 'es-toolkit';

import { createEmitter } from '@/shared/utils/createEmitter';
import { createFakeAlerts } from '@test/fakeAlerts';

import { createQueryClient } from './createQueryClient';
import { ARCHIVE_QUERY_KEY, refreshOnArchiveChange } from './refreshOnArchiveChange';

it('refetches a query that was in flight during the change', async () => {
  const queryClient = createQueryClient(createFakeAlerts());
  const archiveChanges = createEmitter();
  refreshOnArchiveChange(queryClient, archiveChanges);
  let storedTitle = 'Before';
  const observer = new QueryObserver(queryClient, {
    queryKey: [ARCHIVE_QUERY_KEY, 'title'],
    gcTime: Infinity,
    async queryFn() {
      const title = storedTitle;
      await delay(1);
      return title;
    },
  });
  observer.subscribe(noop);

  storedTitle = 'After';
  archiveChanges.emit();

  await waitFor(() => expect(observer.getCurrentResult().data).toBe('After'));
});
