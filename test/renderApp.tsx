import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler, type ProfilerOnRenderCallback } from 'react';
import { AppState, Dimensions, Platform } from 'react-native';

import { AppProviders } from '@/features/shell/AppProviders';
import type { Credit } from '@/lib/content/constants';
import type { ScoredItem } from '@/lib/content/schema';
import type { Stores } from '@/stores/createStores';

import { createSession, getOption, type ProfileOverrides } from './factories';
import {
  createTestDevice,
  getCurrentItem,
  getLastSession,
  launchStores,
  type TestDevice,
} from './testDevice';

/** Longer than the double-tap interval. */
const SETTLE_MILLISECONDS = 500;

interface RenderOptions {
  url?: string;
  profile?: ProfileOverrides | null;
  device?: TestDevice;
  fontScale?: number;
  onRender?: ProfilerOnRenderCallback;
}

export async function advanceTime(milliseconds = SETTLE_MILLISECONDS) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Launches the real routes and bundled content on a test device. */
export async function renderApp({
  url = '/',
  profile,
  device = createTestDevice(profile),
  fontScale = 1,
  onRender = () => {},
}: RenderOptions = {}) {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });
  const stores = await launchStores(device);
  const { getPathname, unmount } = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        <AppProviders services={device} stores={stores}>
          {children}
        </AppProviders>
      </Profiler>
    ),
  });
  await advanceTime();
  return { ...stores, device, getPathname, unmount };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Launches the app on an open session of `items`. */
export function renderSession(items: ScoredItem[], profile: ProfileOverrides = {}) {
  const session = createSession(items);
  return renderApp({ url: `/session/${session.id}`, profile: { ...profile, sessions: [session] } });
}

export async function restartApp(app: RenderedApp, url = '/') {
  await app.actions.flushWrites();
  app.unmount();
  return renderApp({ url, device: app.device });
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const platformRole = role === 'tab' && Platform.OS === 'ios' ? 'button' : role;
  fireEvent.press(screen.getByRole(platformRole, { name }));
  await advanceTime();
}

export async function navigateTo(url: string) {
  act(() => router.navigate(url));
  await advanceTime();
}

export async function enterForeground() {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
}

export async function selectCredit(stores: Stores, credit: Credit) {
  await pressControl(getOption(getCurrentItem(stores), credit).text, 'radio');
}

export async function answerItem(stores: Stores, credit: Credit) {
  await selectCredit(stores, credit);
  await pressControl('Submit');
}

/** Answers every remaining item with full credit and opens the Summary. */
export async function finishSession(stores: Stores) {
  while (getLastSession(stores).state !== 'done') {
    await answerItem(stores, 1);
    await pressControl(/^(Next|Finish)$/);
  }
}
