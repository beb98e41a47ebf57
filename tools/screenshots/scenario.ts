import type { Page } from 'playwright-core';

import type { SampleProfileName } from '@/dev/sampleProfiles';
import type { Profile, Settings } from '@/lib/storage/records';

/** Longer than the app's double-tap interval. */
const PRESS_DELAY_MILLISECONDS = 450;

export type Step = (page: Page) => Promise<unknown>;

/** One screen state. The screenshot is taken after `steps`. */
export interface Scenario {
  name: string;
  /** A route, with any dev options in its query string. */
  url: string;
  profile: SampleProfileName;
  settings?: Partial<Settings>;
  records?: Partial<Profile>;
  /** Runs before the app loads. */
  preparePage?: Step;
  steps?: Step[];
}

export function pressControl(name: string | RegExp, role: 'button' | 'radio' = 'button'): Step {
  return async (page) => {
    await page.getByRole(role, { name, exact: true }).last().click();
    await page.waitForTimeout(role === 'button' ? PRESS_DELAY_MILLISECONDS : 0);
  };
}

export function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).fill(text);
}

export async function scrollToEnd(page: Page): Promise<void> {
  await page.$$eval('div', (elements) => {
    for (const element of elements) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
}

export function runBeforeLoad(script: string): Step {
  return (page) => page.addInitScript(script);
}

export function blockRequests(urlPattern: RegExp): Step {
  return (page) => page.route(urlPattern, (route) => route.abort());
}
