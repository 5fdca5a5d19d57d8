import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMemory } from '@/features/memories';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { commonStrings } from '@/shared/strings/common';
import { memoryDetailStrings as strings } from '@/shared/strings/memoryDetail';
import { sizes, spacing } from '@/shared/theme/tokens';

import { useDeleteMemory } from '../hooks/useDeleteMemory';
import { MemoryActions } from './MemoryActions';
import { MemorySections } from './MemorySections';
import { MemorySkeleton } from './MemorySkeleton';

interface MemoryDetailProps {
  memoryId: string;
  /** The available width, in points. */
  width: number;
  /** A pane has Close where a screen has Back. */
  isPane?: boolean;
  backLabel?: string;
  onClose: () => void;
}

export function MemoryDetail({
  memoryId,
  width,
  isPane,
  backLabel,
  onClose,
}: MemoryDetailProps): ReactNode {
  const { data: memory, error, isPending, refetch } = useMemory(memoryId);
  const { deleteMemory, isDeleting } = useDeleteMemory(onClose);
  const [isScrolled, setIsScrolled] = useState(false);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const contentWidth = Math.min(width, sizes.readableWidth) - 2 * spacing.page;
  const paddingHorizontal = (width - contentWidth) / 2;

  function renderContent(): ReactNode {
    if (memory)
      return (
        <MemorySections
          memory={memory}
          width={contentWidth}
          onDelete={() => deleteMemory(memory)}
        />
      );
    if (error) return <ErrorState title={strings.loadErrorTitle} error={error} onRetry={refetch} />;
    if (isPending || isDeleting) return <MemorySkeleton width={contentWidth} />;
    return (
      <EmptyState icon={ImageOff} title={strings.missingTitle} message={strings.missingMessage}>
        <Button label={commonStrings.goBack} onPress={onClose} />
      </EmptyState>
    );
  }

  return (
    <>
      <NavigationBar
        backLabel={backLabel}
        onBack={onClose}
        onClose={isPane ? onClose : undefined}
        hasDivider={isScrolled}
      >
        {memory && <MemoryActions memory={memory} />}
      </NavigationBar>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.xxs)}
        contentContainerStyle={[styles.content, { paddingHorizontal, paddingBottom }]}
      >
        {renderContent()}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingTop: spacing.xxs } });
