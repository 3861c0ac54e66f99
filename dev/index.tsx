import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createAppRoot } from '@/components/AppRoot';
import { PREVIEW_SERVICES } from './preview-services';

registerRootComponent(createAppRoot(PREVIEW_SERVICES));
