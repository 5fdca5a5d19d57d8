import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Memory } from '@/features/memories/types';
import { RecognizedTextCard } from '@/features/recognition';
import { SuggestionChips } from '@/features/suggestions';
import { AppText } from '@/shared/components/AppText';
import { FieldRow } from '@/shared/components/FieldRow';
import { commonStrings } from '@/shared/strings/common';
import { spacing } from '@/shared/theme/tokens';

import { ConflictNotice } from './ConflictNotice';
import { ImageCarousel } from './ImageCarousel';
import { LabelChips } from './LabelChips';
import { MemoryFooter } from './MemoryFooter';
import { MemoryHeading } from './MemoryHeading';

const PEOPLE_LABEL_WIDTH = 56;

interface MemorySectionsProps {
  memory: Memory;
  width: number;
  onDelete: () => void;
}

export function MemorySections({ memory, width, onDelete }: MemorySectionsProps): ReactNode {
  const { id, images, senders, recipients, notes, tags } = memory;

  return (
    <View style={styles.sections}>
      <ConflictNotice memory={memory} />
      {images.length > 0 && <ImageCarousel memoryId={id} images={images} width={width} />}
      <View>
        <MemoryHeading memory={memory} />
        {senders.length > 0 && (
          <FieldRow label={commonStrings.from} labelWidth={PEOPLE_LABEL_WIDTH}>
            <LabelChips kind="person" labels={senders} />
          </FieldRow>
        )}
        {recipients.length > 0 && (
          <FieldRow label={commonStrings.to} labelWidth={PEOPLE_LABEL_WIDTH}>
            <LabelChips kind="person" labels={recipients} />
          </FieldRow>
        )}
      </View>
      {notes !== '' && (
        <AppText variant="paragraph" selectable>
          {notes}
        </AppText>
      )}
      {tags.length > 0 && <LabelChips kind="tag" labels={tags} />}
      <SuggestionChips memory={memory} />
      <RecognizedTextCard memory={memory} />
      <MemoryFooter memory={memory} onDelete={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.sm } });
