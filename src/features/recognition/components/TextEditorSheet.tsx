import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/shared/components/PillButton';
import { Sheet } from '@/shared/components/Sheet';
import { TextButton } from '@/shared/components/TextButton';
import { TextField } from '@/shared/components/TextField';
import { commonStrings } from '@/shared/strings/common';
import { recognitionStrings } from '@/shared/strings/recognition';

import type { TextEditor } from '../hooks/useTextEditor';

export function TextEditorSheet({ editor }: { editor: TextEditor }): ReactNode {
  return (
    <Sheet
      visible={editor.isOpen}
      size="tall"
      title={recognitionStrings.title}
      onClose={editor.closeEditor}
      action={
        <PillButton
          label={commonStrings.save}
          disabled={editor.isSaving || editor.error !== null}
          onPress={editor.saveText}
        />
      }
    >
      <TextField
        label={recognitionStrings.fieldLabel}
        placeholder={recognitionStrings.placeholder}
        isLabelHidden
        isSerif
        multiline
        autoFocus
        value={editor.text}
        error={editor.error}
        onChangeText={editor.setText}
        containerStyle={styles.field}
        style={styles.input}
      />
      <TextButton
        label={recognitionStrings.readAgain}
        icon={ScanText}
        size="small"
        disabled={editor.isSaving}
        onPress={editor.resetText}
        style={styles.resetButton}
      />
    </Sheet>
  );
}

// The field shrinks to the height above the keyboard, and scrolls its own text.
const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { minHeight: 0 },
  resetButton: { alignSelf: 'flex-start' },
});
