import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { ServicesContext } from '@/context/services';
import { hideSnackbar } from '@/context/snackbar';
import type { DeviceServices } from '@/lib/device/device-services';
import { createTestStorage, type TestStorage } from './test-database';

export type TestApp = {
  storage: TestStorage;
  /** Every service that is not storage is a jest.fn. */
  services: DeviceServices;
  /** Presses Android's back button and returns whether the app intercepted it. */
  pressBack: () => boolean;
};

const MAX_SETTLE_STEP_COUNT = 20;

/** Lets pending queries, effects and short timers finish. */
export async function waitForIdle(): Promise<void> {
  for (let step = 0; step < 3; step += 1) await act(() => jest.advanceTimersByTimeAsync(20));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await waitForIdle();
}

/** Renders the real routes at `initialUrl` over an in-memory SQLite database. */
export async function renderApp(initialUrl = '/', existingStorage?: TestStorage): Promise<TestApp> {
  const storage = existingStorage ?? (await createTestStorage());
  const backListeners: (() => void)[] = [];
  const services: DeviceServices = {
    ...storage,
    playHaptic: jest.fn(),
    setSystemBarsScheme: jest.fn(),
    copyText: jest.fn(async () => undefined),
    shareText: jest.fn(async () => undefined),
    shareCsv: jest.fn(async () => undefined),
    sharePdf: jest.fn(async () => undefined),
    deleteExportedFiles: jest.fn(async () => undefined),
    interceptBackPress(listener) {
      backListeners.push(listener);
      return () => void backListeners.splice(backListeners.indexOf(listener), 1);
    },
  };
  const wrapper = ({ children }: { children: ReactNode }): ReactNode => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );

  hideSnackbar();
  renderRouter('./app', { initialUrl, wrapper });
  for (
    let step = 0;
    step < MAX_SETTLE_STEP_COUNT && screen.queryAllByRole('button').length === 0;
    step += 1
  ) {
    await waitForIdle();
  }
  await waitForIdle();

  function pressBack(): boolean {
    const listener = backListeners.at(-1);
    act(() => listener?.());
    return listener !== undefined;
  }
  return { storage, services, pressBack };
}
