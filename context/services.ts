import { useEffect, useEffectEvent } from 'react';
import type { DeviceServices } from '@/lib/device/device-services';
import { createRequiredContext } from './create-required-context';

export const [ServicesContext, useServices] = createRequiredContext<DeviceServices>('services');

/** While `isActive`, Android's back button calls `onBackPress` instead of leaving the screen. */
export function useBackPress(isActive: boolean, onBackPress: () => void): void {
  const { interceptBackPress } = useServices();
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(
    () => (isActive ? interceptBackPress(() => handleBackPress()) : undefined),
    [isActive, interceptBackPress],
  );
}
