import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { fontSources } from '@/shared/theme/fonts';

import { RecoveryScreen } from '../screens/RecoveryScreen';

interface LaunchGateProps<Value> {
  load: () => Promise<Value>;
  children: (value: Value) => ReactNode;
}

/** Keeps the splash screen until `load` settles, and shows the recovery screen if it rejects. */
export function LaunchGate<Value>({ load, children }: LaunchGateProps<Value>): ReactNode {
  const [result, setResult] = useState<PromiseSettledResult<Value> | null>(null);

  useEffect(() => {
    if (result !== null) return hideSplashScreen();
    // A font that fails to load leaves the system font, and must not keep the archive closed.
    void Promise.allSettled([load(), loadFonts(fontSources)]).then(([loadResult]) =>
      setResult(loadResult),
    );
  }, [result, load]);

  if (result === null) return null;
  if (result.status === 'rejected') {
    return <RecoveryScreen error={result.reason} retry={() => setResult(null)} />;
  }
  return children(result.value);
}
