import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { subscribeToAppState } from '@/shared/utils/subscribeToAppState';

import { confirmUnknownCloud } from '../engine/confirmUnknownCloud';
import { createSyncEngine } from '../engine/createSyncEngine';
import { startSyncScheduler } from '../engine/startSyncScheduler';
import { SyncContext } from '../SyncContext';
import type { SyncEngineServices } from '../types';
import { getStatusReason } from '../utils/getStatusReason';

interface SyncProviderProps {
  services: SyncEngineServices;
  children: ReactNode;
}

/** Runs sync while the app is open. */
export function SyncProvider({ services, children }: SyncProviderProps): ReactNode {
  const [engine] = useState(() => createSyncEngine(services));
  const isCloudUnknown = useStore(
    engine.state,
    ({ status }) => getStatusReason(status) === 'unknownCloud',
  );
  const { mutate: askForConsent } = useMutation({
    mutationFn: () => confirmUnknownCloud(services.alerts, engine),
  });

  useEffect(() => {
    const scheduler = startSyncScheduler(services, engine);
    const unsubscribe = subscribeToAppState((appState) =>
      scheduler.setForeground(appState !== 'background'),
    );
    return () => {
      unsubscribe();
      scheduler.stop();
    };
  }, [services, engine]);

  useEffect(() => {
    if (isCloudUnknown) askForConsent();
  }, [isCloudUnknown, askForConsent]);

  return <SyncContext value={engine}>{children}</SyncContext>;
}
