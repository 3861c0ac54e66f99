import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';
import { ServicesContext } from '@/context/services';
import type { DeviceServices } from '@/lib/device/device-services';
import { preloadStartupData } from './shell/preload-startup-data';
import { InBackground } from './ui/Deferred';

function Router(): ReactNode {
  return <ExpoRoot context={require.context('../app', true, /\.tsx$/)} />;
}

/** Starts loading what Home needs and returns the root component. The entry point calls it once. */
export function createAppRoot(services: DeviceServices): ComponentType {
  // AppearanceProvider hides the splash screen once the stored theme and language are applied.
  void preventAutoHideAsync();
  // StorageProvider meets the same failure and shows it.
  preloadStartupData(services).catch(() => undefined);

  return function AppRoot(): ReactNode {
    return (
      <ServicesContext value={services}>
        {/* A background render yields between steps, which lets the preload's queries go on. */}
        <InBackground>
          <Router />
        </InBackground>
      </ServicesContext>
    );
  };
}
