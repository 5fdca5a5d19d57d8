import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

// A link straight to a person still has the list beneath it.
export const unstable_settings = { anchor: 'index' };

export default function PeopleLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
