import { useEffect, useState } from 'react';

import { subscribeToAppState } from '../utils/subscribeToAppState';

export function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => subscribeToAppState((appState) => setIsActive(appState === 'active')), []);

  return isActive;
}
