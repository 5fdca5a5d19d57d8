import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Memory } from '@/features/memories/types';
import { formatMemoryDate, getLocalDate } from '@/features/memories/utils/memoryDate';
import { AppText } from '@/shared/components/AppText';
import { TextButton } from '@/shared/components/TextButton';
import { memoryDetailStrings as strings } from '@/shared/strings/memoryDetail';
import { spacing } from '@/shared/theme/tokens';

interface MemoryFooterProps {
  memory: Memory;
  onDelete: () => void;
}

export function MemoryFooter({ memory, onDelete }: MemoryFooterProps): ReactNode {
  return (
    <View style={styles.footer}>
      <TextButton
        icon={Trash}
        color="error"
        label={memory.isExample ? strings.removeExample : strings.deleteMemory}
        onPress={onDelete}
      />
      <AppText variant="caption" color="textSecondary">
        {strings.formatAdded(formatMemoryDate(getLocalDate(memory.createdAt), 'short'))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
