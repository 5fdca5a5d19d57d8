import type { Services } from '@/lib/services/types';
import { createEmitter } from '@/shared/utils/createEmitter';

import { findPendingImage, hasSameText, recognizeImage } from './recognizeImage';

// Each change event refetches every screen. A re-run can last hours and seldom changes the text.
const NEW_TEXT_EMIT_INTERVAL_MS = 1000;
const SAME_TEXT_EMIT_INTERVAL_MS = 30_000;

/** Recognises pending images one at a time, until none is left or `signal` is aborted. */
export async function recognizePendingImages(
  services: Services,
  signal?: AbortSignal,
): Promise<void> {
  const silentServices = { ...services, archiveChanges: createEmitter() };
  let emittedAt = services.getCurrentTime();
  let emitDeadline = Infinity;

  function emitChange(): void {
    emittedAt = services.getCurrentTime();
    emitDeadline = Infinity;
    services.archiveChanges.emit();
  }

  try {
    while (!signal?.aborted) {
      const image = await findPendingImage(services);
      if (!image) break;
      await recognizeImage(silentServices, image);

      const intervalMs = (await hasSameText(services, image))
        ? SAME_TEXT_EMIT_INTERVAL_MS
        : NEW_TEXT_EMIT_INTERVAL_MS;
      emitDeadline = Math.min(emitDeadline, emittedAt + intervalMs);
      if (services.getCurrentTime() >= emitDeadline) emitChange();
    }
  } finally {
    if (emitDeadline !== Infinity) emitChange();
  }
}

/**
 * Recognises pending images now and after each archive change, until the returned function is
 * called. A database error or a full disk goes to `onError` and pauses it until the next change.
 */
export function startRecognitionQueue(
  services: Services,
  onError: (error: unknown) => void,
): () => void {
  const abortController = new AbortController();
  let isRunning = false;
  let isRunRequested = false;

  async function runQueue(): Promise<void> {
    isRunRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRunRequested) {
      isRunRequested = false;
      await recognizePendingImages(services, abortController.signal).catch(onError);
    }
    isRunning = false;
  }

  const unsubscribe = services.archiveChanges.subscribe(() => void runQueue());
  void runQueue();
  return () => {
    unsubscribe();
    abortController.abort();
  };
}
