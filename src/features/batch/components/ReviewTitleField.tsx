import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { updateDetails } from '@/features/memories/services/updateDetails';
import type { Memory } from '@/features/memories/types';
import { getMemoryContent } from '@/features/memories/utils/getMemoryContent';
import { isGeneratedTitle } from '@/features/suggestions/utils/generatedTitle';
import { useServices } from '@/lib/services/ServicesContext';
import { TextField } from '@/shared/components/TextField';
import { batchStrings } from '@/shared/strings/batch';
import { getErrorMessage } from '@/shared/utils/errors';

/** Saves on every keystroke, because a list row can leave the screen at any time. */
export function ReviewTitleField({ memory }: { memory: Memory }): ReactNode {
  const services = useServices();
  const [initialTitle] = useState(memory.title);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { mutate: saveTitle } = useMutation({
    mutationFn: (title: string) => updateDetails(services, memory.id, { title }),
    onSuccess: () => setErrorMessage(null),
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });
  const storedText = isGeneratedTitle(getMemoryContent(memory).details) ? '' : memory.title;

  function changeText(text: string): void {
    setTypedText(text);
    saveTitle(text.trim() || initialTitle);
  }

  return (
    <TextField
      label={batchStrings.review.titleField}
      placeholder={batchStrings.review.titleField}
      isLabelHidden
      isSerif
      returnKeyType="done"
      value={typedText ?? storedText}
      error={errorMessage}
      onChangeText={changeText}
      onBlur={() => setTypedText(typedText?.trim() || null)}
    />
  );
}
