import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';

import { ServicesContext } from '@/lib/services/ServicesContext';
import { createTestServices } from '@test/createTestServices';

import { ArchiveQueryProvider } from './ArchiveQueryProvider';
import { usePagedArchiveQuery } from './usePagedArchiveQuery';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

/** Loads `pageCount` pages of one item each, hides the screen, and then changes every item. */
async function changeHiddenList(pageCount) {
  const services = await createTestServices();
  let item = 'old';
  const readPage = jest.fn(async (_services, cursor) => ({
    items: [item],
    nextCursor: (cursor ?? 0) + 1,
  }));
  useIsFocused.mockReturnValue(true);
  const { result, rerender } = renderHook(() => usePagedArchiveQuery(['items'], readPage), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <ArchiveQueryProvider>{children}</ArchiveQueryProvider>
      </ServicesContext>
    ),
  });
  function setIsFocused(isFocused) {
    useIsFocused.mockReturnValue(isFocused);
    rerender();
  }

  for (let loadedCount = 1; loadedCount <= pageCount; loadedCount++) {
    await waitFor(() => expect(result.current.items).toHaveLength(loadedCount));
    if (loadedCount < pageCount) result.current.loadNextPage();
  }
  setIsFocused(false);
  readPage.mockClear();
  item = 'new';
  await act(async () => services.archiveChanges.emit());
  return { result, readPage, setIsFocused };
}

it('refreshes a short list on a hidden screen', async () => {
  const { result } = await changeHiddenList(2);

  await waitFor(() => expect(result.current.items).toEqual(['new', 'new']));
});

it('reads no page of a long list on a hidden screen', async () => {
  const { readPage } = await changeHiddenList(11);

  expect(readPage).not.toHaveBeenCalled();
});

it('refreshes every page of a long list when its screen shows again', async () => {
  const { result, setIsFocused } = await changeHiddenList(11);

  setIsFocused(true);

  await waitFor(() => expect(result.current.items).toEqual(Array(11).fill('new')));
});
