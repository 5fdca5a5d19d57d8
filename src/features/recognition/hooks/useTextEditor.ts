import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { setEditedText } from '@/features/memories/services/setEditedText';
import type { Memory } from '@/features/memories/types';
import { confirmAction } from '@/lib/services/alerts';
import { useServices } from '@/lib/services/ServicesContext';
import { commonStrings } from '@/shared/strings/common';
import { recognitionStrings } from '@/shared/strings/recognition';

import { requeueMemoryImages } from '../services/requeueImages';

export interface TextEditor {
  isOpen: boolean;
  isSaving: boolean;
  text: string;
  /** Why `text` cannot be saved. */
  error: string | null;
  setText: (text: string) => void;
  openEditor: () => void;
  /** Asks first when the text has changed. */
  closeEditor: () => void;
  saveText: () => void;
  /** Asks, then replaces the user's text with newly recognised text. */
  resetText: () => void;
}

/** Above the text of 20 densely printed pages. */
const MAX_TEXT_LENGTH = 100_000;

const DISCARD_CONFIRMATION = {
  title: recognitionStrings.discardTitle,
  message: recognitionStrings.discardMessage,
  confirmLabel: commonStrings.discard,
  isDestructive: true,
};

const RESET_CONFIRMATION = {
  title: recognitionStrings.replaceTitle,
  message: recognitionStrings.replaceMessage,
  confirmLabel: recognitionStrings.replace,
  isDestructive: true,
};

/** Holds its own copy of the text, so that a recognition result cannot replace what is being typed. */
export function useTextEditor(memory: Memory): TextEditor {
  const services = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [initialText, setInitialText] = useState('');
  const [text, setText] = useState('');
  const hasChanges = text !== initialText;

  const save = useMutation({
    async mutationFn() {
      if (hasChanges) await setEditedText(services, memory.id, text.trim());
      setIsOpen(false);
    },
  });
  const reset = useMutation({
    async mutationFn() {
      if (!(await confirmAction(services.alerts, RESET_CONFIRMATION))) return;
      await requeueMemoryImages(services, memory.id);
      setIsOpen(false);
    },
  });

  function openEditor(): void {
    setInitialText(memory.recognizedText);
    setText(memory.recognizedText);
    setIsOpen(true);
  }

  async function closeEditor(): Promise<void> {
    if (!hasChanges || (await confirmAction(services.alerts, DISCARD_CONFIRMATION)))
      setIsOpen(false);
  }

  return {
    isOpen,
    isSaving: save.isPending || reset.isPending,
    text,
    error: text.length > MAX_TEXT_LENGTH ? recognitionStrings.formatTooLong(MAX_TEXT_LENGTH) : null,
    setText,
    openEditor,
    closeEditor: () => void closeEditor(),
    saveText: () => save.mutate(),
    resetText: () => reset.mutate(),
  };
}
