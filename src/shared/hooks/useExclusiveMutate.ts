import type { UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * Returns a `mutate` that ignores calls while one is running; `isPending` changes too late to stop
 * a double tap. `onSuccess` is skipped once the screen has closed, so it may navigate.
 */
export function useExclusiveMutate<Data, Variables>(
  { mutate }: UseMutationResult<Data, Error, Variables>,
  onSuccess: (data: Data) => void,
): (variables: Variables) => void {
  const isRunning = useRef(false);

  return (variables) => {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(variables, {
      onSuccess: (data) => onSuccess(data),
      onSettled: () => {
        isRunning.current = false;
      },
    });
  };
}
