import { statSync } from 'node:fs';
import path from 'node:path';

import type { Browser, Route } from 'playwright-core';

import type { ColorScheme } from '@/components/theme/colors';
import { serializeProfile } from '@/dev/memoryStorage';
import { createSampleProfile, type SampleProfileName } from '@/dev/sampleProfiles';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import type { Profile } from '@/lib/storage/records';

import { createFontScaleCss, type Device } from './devices';
import type { Scenario } from './scenario';

/** No server listens here: every request is answered from disk. */
const ORIGIN = 'http://localhost';
const LOTTIE_WASM_PATH = 'node_modules/@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
/** Longer than the app's longest animation. */
const SETTLE_MILLISECONDS = 1100;

export interface CaptureOptions {
  browser: Browser;
  buildDirectory: string;
  outputDirectory: string;
  device: Device;
  scheme: ColorScheme;
  fontScale: number;
}

const profileCache: Partial<Record<SampleProfileName, Profile>> = {};

function getStorageEntries(
  scenario: Scenario,
  scheme: ColorScheme,
): { name: string; value: string }[] {
  const profile = (profileCache[scenario.profile] ??= createSampleProfile(
    scenario.profile,
    bundledCatalog,
    new Date(),
  ));
  const settings = { ...profile.settings, appearance: scheme, ...scenario.settings };
  const values = serializeProfile({ ...profile, ...scenario.records, settings });
  return Object.entries(values).map(([name, value]) => ({ name, value }));
}

/** Serves the build and Lottie's WebAssembly, and blocks every other request. */
function answerRequest(route: Route, buildDirectory: string): Promise<void> {
  const { origin, pathname } = new URL(route.request().url());
  if (pathname.endsWith('.wasm')) return route.fulfill({ path: LOTTIE_WASM_PATH });
  if (origin !== ORIGIN) return route.abort();
  const filePath = path.join(buildDirectory, decodeURIComponent(pathname));
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return route.fulfill({ path: isFile ? filePath : path.join(buildDirectory, 'index.html') });
}

export async function captureScenario(scenario: Scenario, options: CaptureOptions): Promise<void> {
  const { browser, buildDirectory, outputDirectory, device, scheme, fontScale } = options;
  const context = await browser.newContext({ viewport: device.viewport, deviceScaleFactor: 2 });
  try {
    await context.route('**/*', (route) => answerRequest(route, buildDirectory));
    const page = await context.newPage();
    await page.addInitScript(
      (entries) => {
        for (const { name, value } of entries) localStorage.setItem(name, value);
      },
      getStorageEntries(scenario, scheme),
    );
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
    await scenario.preparePage?.(page);

    const url = new URL(scenario.url, ORIGIN);
    url.searchParams.set('fontScale', String(fontScale));
    await page.goto(url.href);
    await page.addStyleTag({ content: createFontScaleCss(fontScale) });
    await page.getByRole('heading').last().waitFor();
    for (const step of scenario.steps ?? []) await step(page);
    await page.waitForTimeout(SETTLE_MILLISECONDS);
    await page.screenshot({ path: path.join(outputDirectory, `${scenario.name}.png`) });
  } finally {
    await context.close();
  }
}
