import { parseArgs } from 'node:util';
import { CATEGORY_IDS } from '@/constants/categories';
import { CALCULATORS } from '@/lib/calculators/registry';
import { runWithPreview } from './serve-preview';

const RENDER_DELAY_MS = 700;
const TAB_PATHS = ['/', '/calculators', '/tracks', '/history', '/settings', '/exchange-rates'];
const ALL_PATHS = [
  ...TAB_PATHS,
  ...CATEGORY_IDS.map((id) => `/category/${id}`),
  ...CALCULATORS.map(({ id }) => `/calculator/${id}`),
];

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    locale: { type: 'string', default: 'en-US' },
    dark: { type: 'boolean', default: false },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    scale: { type: 'string', default: '2' },
  },
});
const colorScheme = options.dark ? 'dark' : 'light';
const outputDirectory = `output/screenshots/${options.locale}-${colorScheme}-${options.width}`;

void runWithPreview(async (browser, baseURL) => {
  const page = await browser.newPage({
    baseURL,
    colorScheme,
    locale: options.locale,
    viewport: { width: Number(options.width), height: Number(options.height) },
    deviceScaleFactor: Number(options.scale),
  });
  page.on('pageerror', (error) => {
    console.error(`Uncaught error at url=${page.url()}: ${error.message}`);
    process.exitCode = 1;
  });
  await page.goto('/?sample=year');
  await page.getByTestId('dashboard-card').first().waitFor();

  const routePaths = positionals.length > 0 ? positionals : ALL_PATHS;
  for (const [index, routePath] of routePaths.entries()) {
    await page.goto(routePath);
    await page.getByRole('button').first().waitFor();
    await page.waitForTimeout(RENDER_DELAY_MS);
    const name = routePath.slice(1).replaceAll('/', '-') || 'home';
    await page.screenshot({ path: `${outputDirectory}/${String(index).padStart(3, '0')}-${name}.png` });
  }
  console.log(`Wrote ${routePaths.length} screenshots to ${outputDirectory}`);
});
