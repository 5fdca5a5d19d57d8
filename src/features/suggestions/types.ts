import type { ImageRole } from '@/features/images/types';

export interface ImageText {
  role: ImageRole;
  text: string;
}

export interface Suggestion {
  field: 'title' | 'occasion' | 'memoryDate' | 'sender' | 'recipient';
  /** A memoryDate is `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. Names use the archive's spelling. */
  value: string;
}
