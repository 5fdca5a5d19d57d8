import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMemoryCaption } from '@/features/memories';
import type { Memory } from '@/features/memories/types';
import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Icon } from '@/shared/components/Icon';
import { memoryDetailStrings } from '@/shared/strings/memoryDetail';
import { memoryTileStrings } from '@/shared/strings/memoryTile';
import { sizes, spacing } from '@/shared/theme/tokens';

import { useOpenLabel } from '../hooks/useOpenLabel';

export function MemoryHeading({ memory }: { memory: Memory }): ReactNode {
  const openLabel = useOpenLabel();
  const { occasion } = memory;
  const caption = (
    <AppText color="textSecondary" style={styles.caption}>
      {formatMemoryCaption(memory)}
    </AppText>
  );

  return (
    <>
      {memory.isExample && <Badge label={memoryTileStrings.example} style={styles.badge} />}
      <AppText role="heading" variant="headline">
        {memory.title}
      </AppText>
      {occasion ? (
        <AppPressable
          accessibilityHint={memoryDetailStrings.formatOccasionHint(occasion.name)}
          onPress={() => openLabel('occasion', occasion.id)}
          style={styles.captionRow}
        >
          {caption}
          <Icon icon={ChevronRight} size={15} color="textSecondary" />
        </AppPressable>
      ) : (
        <View style={styles.captionRow}>{caption}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { marginBottom: spacing.xs },
  // The negative margins keep the line close to the title despite its full-size touch target.
  captionRow: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    marginTop: -spacing.sm,
    marginBottom: -spacing.xxs,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  caption: { flexShrink: 1, paddingVertical: spacing.sm },
});
