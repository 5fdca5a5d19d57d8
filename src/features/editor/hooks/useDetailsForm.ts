import { useRef, useState, type RefObject } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import type { MemoryDetails } from '@/features/memories/types';
import { validateDetails } from '@/features/memories/utils/validateDetails';

import { useDraftServices } from '../DraftServicesContext';
import { updateDraftDetails } from '../services/editDraft';
import type { DetailErrors, Draft } from '../types';
import { useToday } from './useToday';

interface DetailsForm {
  errors: DetailErrors;
  /** Why the last change could not be stored in the draft. */
  storageError: unknown;
  titleRef: RefObject<TextInput | null>;
  notesRef: RefObject<TextInput | null>;
  changeDetails: (changes: Partial<MemoryDetails>) => void;
  /** Calls `onValid`, or moves the focus to the invalid field. */
  submitForm: () => void;
}

/** The form's values live in the draft, so that every keystroke survives the app being closed. */
export function useDetailsForm(draft: Draft, onValid: () => void): DetailsForm {
  const services = useDraftServices();
  const today = useToday();
  const titleRef = useRef<TextInput>(null);
  const notesRef = useRef<TextInput>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [storageError, setStorageError] = useState<unknown>(null);

  const { details } = draft.content;
  const errors = validateDetails(details, today);
  const isTitleErrorHidden = !isSubmitted && details.title.trim() === '';

  // A mutation would apply the change a tick later, which makes the caret jump while typing.
  function changeDetails(changes: Partial<MemoryDetails>): void {
    updateDraftDetails(services, draft.id, changes).then(
      () => setStorageError(null),
      setStorageError,
    );
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (errors.title) return titleRef.current?.focus();
    if (errors.notes) return notesRef.current?.focus();
    Keyboard.dismiss();
    if (Object.keys(errors).length === 0) onValid();
  }

  return {
    errors: isTitleErrorHidden ? { ...errors, title: undefined } : errors,
    storageError,
    titleRef,
    notesRef,
    changeDetails,
    submitForm,
  };
}
