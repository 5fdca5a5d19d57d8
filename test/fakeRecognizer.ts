import type { Recognizer } from '@/lib/services/types';

export interface FakeRecognizer extends Recognizer {
  /** The text of every image, or the error with which recognition fails. */
  result: string | Error;
}

export function createFakeRecognizer(result: string | Error = ''): FakeRecognizer {
  const recognizer: FakeRecognizer = {
    result,
    async recognizeText() {
      if (typeof recognizer.result === 'string') return recognizer.result;
      throw recognizer.result;
    },
  };
  return recognizer;
}
