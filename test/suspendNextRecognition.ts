import type { Services } from '@/lib/services/types';

/** Suspends the next recognition. Resolves, once it has started, with a function that finishes it. */
export function suspendNextRecognition({ recognizer }: Services): Promise<(text: string) => void> {
  return new Promise((onStart) => {
    jest
      .spyOn(recognizer, 'recognizeText')
      .mockImplementationOnce(() => new Promise((resolve) => onStart(resolve)));
  });
}
