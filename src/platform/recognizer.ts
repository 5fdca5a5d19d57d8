import { extractTextFromImage } from 'expo-text-extractor';

import type { Recognizer } from '@/lib/services/types';

export const recognizer: Recognizer = {
  async recognizeText(imageUri) {
    // The library removes file:// without percent-decoding the rest.
    const lines = await extractTextFromImage(decodeURI(imageUri));
    return lines.join('\n');
  },
};
