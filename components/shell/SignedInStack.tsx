import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { StepperProvider } from '@/components/campaign/stepper/StepperProvider';

export function SignedInStack(): ReactElement {
  return (
    <StepperProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </StepperProvider>
  );
}
