import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ServicesContext } from '@/context/services';
import type { DeviceServices } from '@/lib/device/device-services';

const routeContext = require.context('../app', true, /\.tsx$/);

// AppearanceProvider hides the splash screen once the stored theme and language are applied.
void preventAutoHideAsync();

export function AppRoot({ services }: { services: DeviceServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
