import { compact } from 'es-toolkit/array/compact';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { commonStrings } from '@/shared/strings/common';
import { editorStrings } from '@/shared/strings/editor';
import { sizes, spacing } from '@/shared/theme/tokens';

import type { Draft } from '../types';
import { DraftCover } from './DraftCover';

const strings = editorStrings.notice;

interface DraftCardProps {
  draft: Draft;
  onContinue: () => void;
  onDiscard: () => void;
}

export function DraftCard({ draft, onContinue, onDiscard }: DraftCardProps): ReactNode {
  const { details, images } = draft.content;
  const summaryParts = [commonStrings.formatPhotoCount(images.length), details.title.trim()];

  return (
    <Card style={styles.card}>
      <AppPressable onPress={onContinue} style={styles.button}>
        <DraftCover images={images} size={sizes.field} />
        <View style={styles.texts}>
          <AppText variant="button">
            {draft.before ? strings.continueEdit : strings.continueNew}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {compact(summaryParts).join(' · ')}
          </AppText>
        </View>
      </AppPressable>
      <IconButton
        icon={Trash}
        iconSize={18}
        color="textSecondary"
        label={strings.discard}
        onPress={onDiscard}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
