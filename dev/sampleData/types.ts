import type { ImageRole } from '@/features/images/types';
import type { MemoryDetails } from '@/features/memories/types';

export interface SampleImage {
  /** A file name in dev/samples. */
  file: string;
  role: ImageRole;
  width: number;
  height: number;
  text: string;
}

export interface SampleMemory extends MemoryDetails {
  createdAt: number;
  images: SampleImage[];
}

export type GetSampleUri = (fileName: string) => Promise<string> | string;
