import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ServicesContext } from '@/context/services';
import type { DeviceServices } from '@/lib/device/device-services';
import { preloadStartupData } from './shell/preload-startup-data';
import { Deferred } from './ui/Deferred';

// AppearanceProvider hides the splash screen once the stored theme and language are applied.
void preventAutoHideAsync();

function Router(): ReactNode {
  return <ExpoRoot context={require.context('../app', true, /\.tsx$/)} />;
}

export function AppRoot({ services }: { services: DeviceServices }): ReactNode {
  // StorageProvider meets the same failure and shows it.
  useEffect(() => void preloadStartupData(services).catch(() => undefined), [services]);
  return (
    <ServicesContext value={services}>
      <Deferred>
        <Router />
      </Deferred>
    </ServicesContext>
  );
}
