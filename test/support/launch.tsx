import { ExpoRoot, router } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import {
  act,
  fireEvent,
  getMockContext,
  render,
  screen,
} from 'expo-router/testing-library';
import { FAKE_KEY } from '../../scripts/fake-feed/fake-feed';
import { readSettings } from '../../scripts/settings';
import { SETTLE_MS } from '../../src/core/ui/tap-shield';
import { runningApp, startApp } from '../../src/shell/running-app';
import { phone } from './phone';
import { storedList } from './saved-items';

export { calls, feed } from './feed';
export { screen };

/** 08:00:00 in Singapore. */
export const START = Date.parse('2027-01-06T08:00:00+08:00');

export const LIVE = { LTA_ACCOUNT_KEY: FAKE_KEY };
export const SAMPLE = {};

/** The services of the app that was last launched. */
export let app;

beforeEach(() => void jest.useFakeTimers({ now: START }));

/** Lets time pass in small steps, so that React renders between them. */
export async function wait(ms = 300) {
  const step = Math.min(ms / 4, 1000);
  for (let passed = 0; passed < ms; passed += step) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(step, ms - passed)));
  }
}

export const startServices = () => (app = startApp());

/** Starts the real app, on its real routes. Storage survives a relaunch. */
export async function launch(path = '/', { env = LIVE, saved = null } = {}) {
  phone.settings = readSettings(env);
  if (saved) phone.storage.set('saved', storedList(saved));
  phone.link = path === '/' ? null : `sgcommute:/${path}`;
  startServices();
  await mountScreens();
}

/** Android does this again, without a restart, when it rebuilds its activity. */
export async function mountScreens() {
  render(<ExpoRoot context={getMockContext('./src/app')} />);
  await wait(1000);
}

function kill() {
  if (app) runningApp().stop();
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

const isShielded = () =>
  screen.queryAllByTestId('tap-shield', { includeHiddenElements: true })
    .length > 0;

/** A tap with no pause after it. Like a real one, it is lost on a shield. */
export async function tapAtOnce(target) {
  if (isShielded()) return;
  const element =
    typeof target === 'string' ? screen.getByText(target) : target;
  await act(async () => fireEvent.press(element));
}

/** An unhurried tap: it waits for the screen to settle, before and after. */
export async function tap(target) {
  if (isShielded()) await wait(SETTLE_MS + 100);
  await tapAtOnce(target);
  await wait(SETTLE_MS + 100);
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
