import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { commonStrings } from '../strings/common';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface TextPromptSheetProps {
  visible: boolean;
  title: string;
  label: string;
  initialValue?: string;
  submitLabel?: string;
  autoCapitalize?: TextInputProps['autoCapitalize'];
  /** Why the last submitted text was refused. It is hidden once the text changes. */
  error?: string | null;
  isBusy?: boolean;
  /** The sheet stays open until the caller sets `visible` to false. */
  onSubmit: (text: string) => void;
  onClose: () => void;
  onDismissed?: () => void;
}

/** Asks for one line of text, such as a new name. */
export function TextPromptSheet({
  label,
  initialValue = '',
  submitLabel,
  autoCapitalize,
  error,
  isBusy = false,
  onSubmit,
  onDismissed,
  ...sheetProps
}: TextPromptSheetProps): ReactNode {
  const [editedText, setEditedText] = useState<string | null>(null);
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const text = editedText ?? initialValue;

  function submitText(): void {
    if (isBusy) return;
    setSubmittedText(text);
    onSubmit(text);
  }

  function handleDismissed(): void {
    setEditedText(null);
    setSubmittedText(null);
    onDismissed?.();
  }

  return (
    <Sheet
      {...sheetProps}
      onDismissed={handleDismissed}
      action={
        <PillButton
          label={submitLabel ?? commonStrings.save}
          disabled={isBusy}
          onPress={submitText}
        />
      }
    >
      <TextField
        label={label}
        value={text}
        error={text === submittedText ? error : null}
        autoFocus
        autoCapitalize={autoCapitalize}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={setEditedText}
        onSubmitEditing={submitText}
      />
    </Sheet>
  );
}
