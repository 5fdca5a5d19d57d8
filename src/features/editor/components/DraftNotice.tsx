import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TextButton } from '@/shared/components/TextButton';
import { editorStrings } from '@/shared/strings/editor';
import { spacing } from '@/shared/theme/tokens';

import { useKeptDraftActions } from '../hooks/useKeptDraftActions';
import { useKeptDrafts } from '../hooks/useKeptDrafts';
import { DraftCard } from './DraftCard';

/** Offers to continue the latest kept draft, and the others on request. Renders nothing without one. */
export function DraftNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const drafts = useKeptDrafts();
  const { continueDraft, requestDiscard } = useKeptDraftActions();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDrafts = isExpanded ? drafts : drafts.slice(0, 1);
  const hiddenCount = drafts.length - visibleDrafts.length;

  if (drafts.length === 0) return null;
  return (
    <View style={[styles.list, style]}>
      {visibleDrafts.map((draft) => (
        <DraftCard
          key={draft.id}
          draft={draft}
          onContinue={() => continueDraft(draft.id)}
          onDiscard={() => requestDiscard(draft)}
        />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          size="small"
          label={editorStrings.notice.formatShowMore(hiddenCount)}
          onPress={() => setIsExpanded(true)}
          style={styles.showMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  showMore: { marginVertical: -spacing.xs },
});
