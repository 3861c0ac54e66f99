import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromium, type Browser } from '@playwright/test';
import sirv from 'sirv';
import { findChromium } from './find-chromium';

/** Serves the exported preview on loopback, or uses PREVIEW_URL, and runs `run` with a headless Chromium. */
export async function runWithPreview(
  run: (browser: Browser, baseURL: string) => Promise<void>,
): Promise<void> {
  const server = createServer(sirv('dev/dist', { single: true, dev: true }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    await run(
      browser,
      process.env.PREVIEW_URL ?? `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    );
  } finally {
    await browser.close();
    server.close();
  }
}
