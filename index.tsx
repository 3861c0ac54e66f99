import { registerRootComponent } from 'expo';
import { createAppRoot } from '@/components/AppRoot';
import { PHONE_SERVICES } from '@/lib/device/phone-services';

registerRootComponent(createAppRoot(PHONE_SERVICES));
