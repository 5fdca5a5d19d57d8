import { clamp } from 'es-toolkit/math/clamp';
import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/shared/components/Screen';
import { useAndroidBack } from '@/shared/hooks/useAndroidBack';
import { useLayout } from '@/shared/hooks/useLayout';
import { useSafeWidth } from '@/shared/hooks/useSafeWidth';
import { memoryDetailStrings } from '@/shared/strings/memoryDetail';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';

import { SplitViewContext } from '../hooks/useSplitView';
import { MemoryDetail } from './MemoryDetail';

const DETAIL_WIDTH_FRACTION = 0.365;
const MIN_DETAIL_WIDTH = 320;
const MAX_DETAIL_WIDTH = 500;

interface SplitViewProps {
  /** The name of the list's screen, for Memory Detail's Back button on a phone. */
  backLabel?: string;
  children: ReactNode;
}

/** The root of a screen that lists memories. `children` open one through `useSplitView`. */
export function SplitView({ backLabel, children }: SplitViewProps): ReactNode {
  const styles = useStyles(themedStyles);
  const router = useRouter();
  const isFocused = useIsFocused();
  const { isTablet } = useLayout();
  const contentWidth = useSafeWidth();
  const { paneMemoryId } = useLocalSearchParams<{ paneMemoryId?: string }>();

  const activeMemoryId = isTablet && paneMemoryId ? paneMemoryId : null;
  const detailWidth = clamp(
    Math.round(contentWidth * DETAIL_WIDTH_FRACTION),
    MIN_DETAIL_WIDTH,
    MAX_DETAIL_WIDTH,
  );
  const paneWidth = activeMemoryId ? contentWidth - detailWidth : contentWidth;

  function openMemory(memoryId: string): void {
    if (isTablet) router.setParams({ paneMemoryId: memoryId });
    else router.navigate({ pathname: '/memory/[memoryId]', params: { memoryId, backLabel } });
  }

  function closeMemory(): void {
    router.setParams({ paneMemoryId: undefined });
  }

  useAndroidBack(isFocused && activeMemoryId !== null, closeMemory);

  return (
    <Screen hasBottomInset={false} style={styles.panes}>
      <View style={styles.listPane}>
        <SplitViewContext value={{ paneWidth, activeMemoryId, openMemory }}>
          {children}
        </SplitViewContext>
      </View>
      {activeMemoryId !== null && (
        <View
          role="region"
          aria-label={memoryDetailStrings.paneLabel}
          style={[styles.detailPane, { width: detailWidth }]}
        >
          <MemoryDetail
            key={activeMemoryId}
            memoryId={activeMemoryId}
            width={detailWidth - 1}
            isPane
            onClose={closeMemory}
          />
        </View>
      )}
    </Screen>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  panes: { flexDirection: 'row' },
  listPane: { flex: 1 },
  detailPane: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
