import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { AppRoot } from '@/components/AppRoot';
import { PREVIEW_SERVICES } from './preview-services';

function Preview(): ReactNode {
  return <AppRoot services={PREVIEW_SERVICES} />;
}

registerRootComponent(Preview);
