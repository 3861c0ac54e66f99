import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { AppRoot } from '@/components/AppRoot';
import { PHONE_SERVICES } from '@/lib/device/phone-services';

function App(): ReactNode {
  return <AppRoot services={PHONE_SERVICES} />;
}

registerRootComponent(App);
