import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Memory } from '@/features/memories/types';
import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { recognitionStrings } from '@/shared/strings/recognition';
import { sizes, spacing } from '@/shared/theme/tokens';

import { useTextEditor } from '../hooks/useTextEditor';
import { TextEditorSheet } from './TextEditorSheet';
import { TextStatusRow } from './TextStatusRow';

export function RecognizedTextCard({ memory }: { memory: Memory }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(true);
  const editor = useTextEditor(memory);

  return (
    <Card style={styles.card}>
      <AppPressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText variant="button">{recognitionStrings.title}</AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
      </AppPressable>
      {isExpanded && memory.recognizedText !== '' && (
        <AppText variant="paragraph" selectable>
          {memory.recognizedText}
        </AppText>
      )}
      {isExpanded && <TextStatusRow memory={memory} onEdit={editor.openEditor} />}
      <TextEditorSheet editor={editor} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
