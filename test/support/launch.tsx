import { router } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import {
  act,
  fireEvent,
  getMockContext,
  render,
  screen,
} from 'expo-router/testing-library';
import { createFakeFeed, FAKE_KEY } from '../../scripts/fake-feed/fake-feed';
import { readSettings } from '../../scripts/settings';
import { Root } from '../../src/shell/root';
import { startApp } from '../../src/shell/running-app';
import { phone } from './phone';
import { storedList } from './saved-items';

export { screen };

/** 08:00:00 in Singapore. */
export const START = Date.parse('2027-01-06T08:00:00+08:00');

export const LIVE = { LTA_ACCOUNT_KEY: FAKE_KEY };
export const SAMPLE = {};

/** What answers the app's `fetch`, and every call that it got. */
export let feed = createFakeFeed();
export let calls: { url: string; init: RequestInit }[] = [];

let running;

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  feed = createFakeFeed();
  calls = [];
  globalThis.fetch = async (url, init) => {
    calls.push({ url, init });
    const answer = feed.answer(new URL(url), init.headers.AccountKey);
    if (feed.delayMs) await new Promise((go) => setTimeout(go, feed.delayMs));
    if (typeof answer === 'string') return new Promise(() => {});
    const [status, body] = answer;
    return { status, ok: status === 200, json: async () => JSON.parse(body) };
  };
});

/** Lets time pass in small steps, so that React renders between them. */
export async function wait(ms = 300) {
  const step = Math.min(ms / 4, 1000);
  for (let passed = 0; passed < ms; passed += step) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(step, ms - passed)));
  }
}

/** Starts the real app, on its real routes. Storage survives a relaunch. */
export async function launch(path = '/', { env = LIVE, saved = null } = {}) {
  phone.settings = readSettings(env);
  if (saved) phone.storage.set('saved', storedList(saved));
  phone.link = path === '/' ? null : `sgcommute:/${path}`;
  running = startApp();
  await mountScreens();
}

/** Android does this again, without a restart, when it rebuilds its activity. */
export async function mountScreens() {
  render(<Root running={running} routes={getMockContext('./src/app')} />);
  await wait(1000);
}

function kill() {
  running?.store.getState().stop();
}
afterEach(kill);

export const pathname = () => store.getRouteInfo().pathname;

export async function relaunch(path = '/', options = {}) {
  screen.unmount();
  kill();
  return launch(path, options);
}

export async function open(path) {
  await act(async () => router.navigate(path));
  await wait();
}

export async function tap(target) {
  fireEvent.press(
    typeof target === 'string' ? screen.getByText(target) : target,
  );
  await wait(400);
}

export const tapTab = (name) => tap(screen.getByRole('tab', { name }));

export async function type(testID, text) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await wait(100);
}

export async function emit(listeners, value?) {
  await act(async () => [...listeners].forEach((listener) => listener(value)));
  await wait();
}

export function setOnline(isOnline) {
  phone.isOnline = isOnline;
  return emit(phone.networkListeners, { isConnected: isOnline });
}

export const setAppState = (state) => emit(phone.appStateListeners, state);

export function moveTo(coords) {
  phone.position = coords;
  return emit(phone.positionListeners, { coords });
}

export const textOf = (node) =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

export const labelOf = (node) =>
  node.props['aria-label'] ?? node.props.accessibilityLabel;

/** How far down FlashList has put the cell that holds this element. */
function topOf(node) {
  const top = [node?.props.style].flat().find((style) => style?.top >= 0)?.top;
  return !node ? 0 : (top ?? topOf(node.parent));
}

/** A list's drawn rows from top to bottom, which is not their tree order. */
export const rows = (testID) =>
  screen.queryAllByTestId(testID).sort((a, b) => topOf(a) - topOf(b));

/** The ends of the drawn rows' test ids, such as their stop codes. */
export const idsOf = (prefix) =>
  rows(new RegExp(`^${prefix}`)).map((row) =>
    row.props.testID.slice(prefix.length),
  );

export const pullToRefresh = async (testID) => {
  await act(async () =>
    screen.getByTestId(testID).props.refreshControl.props.onRefresh(),
  );
  await wait();
};
