import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';

import { useMemoryCount } from '@/features/memories';
import type { MemoryCursor } from '@/features/memories/tables/memorySelection';
import type { MemoryQuery } from '@/features/memories/types';
import { ViewerPlaceholder } from '@/features/viewer';
import { usePagedArchiveQuery } from '@/lib/query/usePagedArchiveQuery';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { montageStrings } from '@/shared/strings/montage';
import { ImmersiveThemeProvider } from '@/shared/theme/ImmersiveThemeProvider';

import { MontagePlayer } from '../components/MontagePlayer';
import { listSlides, type Slide } from '../services/listSlides';

interface MontageScreenProps {
  query: MemoryQuery;
  title: string;
}

export function MontageScreen({ query, title }: MontageScreenProps): ReactNode {
  const goBack = useGoBack();
  const { data: counts } = useMemoryCount(query);
  const {
    items: slides,
    error,
    loadNextPage,
    retry,
  } = usePagedArchiveQuery<Slide, MemoryCursor>(['slides', query], (services, cursor) =>
    listSlides(services, query, cursor),
  );

  return (
    <ImmersiveThemeProvider>
      <Screen>
        {slides?.length ? (
          <MontagePlayer
            title={title}
            slides={slides}
            totalSlideCount={counts?.imageCount ?? slides.length}
            onEndReached={loadNextPage}
            onClose={goBack}
          />
        ) : (
          <ViewerPlaceholder
            title={title}
            isLoading={!slides}
            error={error}
            onRetry={retry}
            onClose={goBack}
          >
            <EmptyState
              icon={CirclePlay}
              title={montageStrings.emptyTitle}
              message={montageStrings.emptyMessage}
            />
          </ViewerPlaceholder>
        )}
      </Screen>
    </ImmersiveThemeProvider>
  );
}
