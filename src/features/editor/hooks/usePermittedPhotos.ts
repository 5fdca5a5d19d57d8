import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { LimitedPhotoLibrary, PermittedPhoto } from '@/lib/services/photoLibrary';

const PAGE_SIZE = 120;

interface PermittedPhotos {
  /** Undefined until the first page has loaded. */
  photos: PermittedPhoto[] | undefined;
  error: Error | null;
  loadNextPage: () => void;
  retry: () => void;
}

/** Lists the photos shared under limited access, and again when the user changes that selection. */
export function usePermittedPhotos(library: LimitedPhotoLibrary): PermittedPhotos {
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['permittedPhotos'],
    queryFn: ({ pageParam }) => library.listPhotos(pageParam, PAGE_SIZE),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE,
    gcTime: 0,
  });

  useEffect(() => library.subscribe(() => void refetch()), [library, refetch]);

  return {
    photos: data?.pages.flat(),
    error,
    loadNextPage: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
    retry: () => void refetch(),
  };
}
