import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useServices } from '@/lib/services/ServicesContext';
import { useToast } from '@/shared/hooks/useToast';
import { recognitionStrings } from '@/shared/strings/recognition';
import { isDiskFullError } from '@/shared/utils/errors';

import { startRecognitionQueue } from '../services/recognitionQueue';

/** Runs the recognition queue while it is mounted. */
export function RecognitionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { showToast } = useToast();
  const reportError = useEffectEvent((error: unknown) =>
    showToast(
      isDiskFullError(error) ? recognitionStrings.pausedForSpace : recognitionStrings.paused,
    ),
  );

  useEffect(() => startRecognitionQueue(services, (error) => reportError(error)), [services]);

  return children;
}
