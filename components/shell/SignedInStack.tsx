import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export function SignedInStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
