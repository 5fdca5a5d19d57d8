import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChipRow } from '@/shared/components/ChipRow';
import { PillButton } from '@/shared/components/PillButton';
import { RemovableChip } from '@/shared/components/RemovableChip';
import { SearchField } from '@/shared/components/SearchField';
import { Sheet } from '@/shared/components/Sheet';
import { useLayout } from '@/shared/hooks/useLayout';
import { commonStrings } from '@/shared/strings/common';
import { pickerStrings } from '@/shared/strings/pickers';
import { spacing } from '@/shared/theme/tokens';

import { useLabelSelection } from '../../hooks/useLabelSelection';
import type { LabelField } from '../../types';
import { findName, LABEL_KINDS, removeName } from '../../utils/labelSelection';
import { LabelOptionList } from './LabelOptionList';

const AUTO_CAPITALIZE = { person: 'words', tag: 'none', occasion: 'sentences' } as const;

interface LabelPickerSheetProps {
  visible: boolean;
  field: LabelField;
  /** The current names; at most one for `occasion`. */
  names: string[];
  /** The caller closes the sheet. */
  onDone: (names: string[]) => void;
  /** Without it, dismissing the sheet keeps the selection, as Done does. */
  onCancel?: () => void;
}

/** Finds or creates people, tags or an occasion. It only returns names; saving creates their rows. */
export function LabelPickerSheet({
  visible,
  field,
  names,
  onDone,
  onCancel,
}: LabelPickerSheetProps): ReactNode {
  const kind = LABEL_KINDS[field];
  const selection = useLabelSelection(kind, names);
  const { selectedNames, completedNames, typedName, nameError } = selection;
  const { isShortWindow } = useLayout();
  const isSingleChoice = kind === 'occasion';

  function selectNames(nextNames: string[]): void {
    selection.setSelectedNames(nextNames);
    // Done adds the typed text, so a filter that has found its label must not remain.
    selection.setFilterText('');
    if (isSingleChoice) onDone(nextNames);
  }

  function toggleName(name: string): void {
    if (findName(selectedNames, name)) selectNames(removeName(selectedNames, name));
    else selectNames(isSingleChoice ? [name] : [...selectedNames, name]);
  }

  function submitText(): void {
    if (!typedName) onDone(selectedNames);
    else if (!nameError) selectNames(completedNames);
  }

  return (
    <Sheet
      visible={visible}
      size="tall"
      title={pickerStrings.fields[field].title}
      action={
        <PillButton
          label={commonStrings.done}
          disabled={nameError !== null}
          onPress={() => onDone(completedNames)}
        />
      }
      onClose={onCancel ?? (() => onDone(completedNames))}
      onDismissed={selection.resetSelection}
    >
      <SearchField
        label={pickerStrings.kinds[kind].search}
        placeholder={pickerStrings.kinds[kind].search}
        value={selection.filterText}
        error={nameError}
        autoFocus={!isSingleChoice && !isShortWindow}
        autoCapitalize={AUTO_CAPITALIZE[kind]}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={selection.setFilterText}
        onSubmitEditing={submitText}
        containerStyle={styles.field}
      />
      <ChipRow>
        {selectedNames.map((name) => (
          <RemovableChip
            key={name}
            label={name}
            onRemove={() => selection.setSelectedNames(removeName(selectedNames, name))}
          />
        ))}
      </ChipRow>
      <LabelOptionList field={field} selection={selection} onToggle={toggleName} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: spacing.xxs },
});
