import type { Memory } from '@/features/memories/types';
import type { recognitionStrings } from '@/shared/strings/recognition';

type TextStatus = keyof typeof recognitionStrings.statuses;

export function getTextStatus({
  isTextEdited,
  ocrStatus,
  recognizedText,
  images,
}: Memory): TextStatus {
  if (isTextEdited) return 'edited';
  if (ocrStatus === 'pending')
    return images.every((image) => image.hasOriginal) ? 'reading' : 'waiting';
  if (ocrStatus === 'failed') return recognizedText === '' ? 'failed' : 'partlyFailed';
  return recognizedText === '' ? 'empty' : 'recognized';
}
