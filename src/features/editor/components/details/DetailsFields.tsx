import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { MemoryDetails } from '@/features/memories/types';
import { AppPressable } from '@/shared/components/AppPressable';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { TextField } from '@/shared/components/TextField';
import { Toggle } from '@/shared/components/Toggle';
import { useLayout } from '@/shared/hooks/useLayout';
import { commonStrings } from '@/shared/strings/common';
import { editorStrings } from '@/shared/strings/editor';
import { spacing } from '@/shared/theme/tokens';

import type { DetailErrors, Draft } from '../../types';
import { DraftCover } from '../DraftCover';
import { DetailRows } from './DetailRows';
import { ValueRow } from './ValueRow';

const strings = editorStrings.details;

interface DetailsFieldsProps {
  draft: Draft;
  errors: DetailErrors;
  titleRef: Ref<TextInput>;
  notesRef: Ref<TextInput>;
  onChange: (changes: Partial<MemoryDetails>) => void;
  onEditImages: () => void;
}

export function DetailsFields({
  draft,
  errors,
  titleRef,
  notesRef,
  onChange,
  onEditImages,
}: DetailsFieldsProps): ReactNode {
  const { isLargeText } = useLayout();
  const { details, images } = draft.content;

  // The inputs have no maxLength, which would cut pasted text without a message.
  return (
    <>
      <View style={[styles.heading, !isLargeText && styles.inlineHeading]}>
        <AppPressable aria-label={strings.editImages} onPress={onEditImages} style={styles.cover}>
          <DraftCover images={images} size={80} />
        </AppPressable>
        <TextField
          ref={titleRef}
          isSerif
          label={strings.title}
          placeholder={strings.titlePlaceholder}
          value={details.title}
          error={errors.title}
          enterKeyHint="done"
          onChangeText={(title) => onChange({ title })}
          containerStyle={!isLargeText && styles.inlineTitle}
        />
      </View>
      {draft.before && (
        <ValueRow
          label={strings.images}
          value={commonStrings.formatPhotoCount(images.length)}
          onPress={onEditImages}
        />
      )}
      <DetailRows details={details} errors={errors} onChange={onChange} />
      <ListRow
        title={commonStrings.treasured}
        titleVariant="body"
        leading={<Icon icon={Heart} size={20} color="treasured" isFilled={details.treasured} />}
        accessory={
          <Toggle
            label={commonStrings.treasured}
            value={details.treasured}
            onValueChange={(treasured) => onChange({ treasured })}
          />
        }
      />
      <TextField
        ref={notesRef}
        isSerif
        multiline
        label={strings.notes}
        placeholder={strings.notesPlaceholder}
        value={details.notes}
        error={errors.notes}
        onChangeText={(notes) => onChange({ notes })}
        containerStyle={styles.notes}
        style={styles.notesInput}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 14, paddingBottom: spacing.xs },
  inlineHeading: { flexDirection: 'row' },
  cover: { alignSelf: 'flex-start' },
  inlineTitle: { flex: 1, paddingTop: spacing.xxs },
  notes: { marginTop: spacing.md },
  // Longer notes scroll inside the field, so that its error message stays in view.
  notesInput: { maxHeight: 210 },
});
