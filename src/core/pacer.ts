import type { Clock } from './clock';
import type { Result } from './result';
import { MINUTE, SECOND, sleep } from './time';

/** The gap before a page that nobody is waiting for. */
const PAGE_GAP_MS = 200;

/** The gap before every page, for a while after the feed has refused a call. */
const WARY_GAP_MS = 500;
/** The same before a card's times. It is the shorter, so that cards go first. */
const WARY_CARD_GAP_MS = 400;
const WARY_FOR_MS = MINUTE;

/** A page gives way to times for so long, so that hung ones cannot starve it. */
const GIVE_WAY_MS = 2 * SECOND;
const GIVE_WAY_STEP_MS = 50;

type Call<T> = () => Promise<Result<T>>;

/** Orders the calls to a feed that refuses bursts. */
export interface Pacer {
  /** Makes a call for times on screen. It leaves at once, and pages wait. */
  first<T>(call: Call<T>): Promise<Result<T>>;
  /** Makes a call for a page of a list, when its turn comes. */
  inTurn<T>(call: Call<T>, isHurried: boolean): Promise<Result<T>>;
  /** Whether the feed has refused a call lately. */
  isWary(): boolean;
  /** How long a card must wait, so that its call makes no burst; 0 or less is now. */
  waitForCard(): number;
}

export function createPacer(clock: Pick<Clock, 'steady'>): Pacer {
  let timesOut = 0;
  let calledAt = -Infinity;
  let refusedAt = -Infinity;

  const isWary = (): boolean => clock.steady() - refusedAt < WARY_FOR_MS;

  async function send<T>(call: Call<T>): Promise<Result<T>> {
    calledAt = clock.steady();
    const result = await call();
    // LTA refuses a burst with the same status as any other trouble.
    if (!result.ok && result.cause === 'server') refusedAt = clock.steady();
    return result;
  }

  function waitForTurn(queuedAt: number, isHurried: boolean): number {
    const now = clock.steady();
    if (timesOut > 0 && now - queuedAt < GIVE_WAY_MS) return GIVE_WAY_STEP_MS;
    const usualGap = isHurried ? 0 : PAGE_GAP_MS;
    return calledAt + (isWary() ? WARY_GAP_MS : usualGap) - now;
  }

  return {
    isWary,
    waitForCard: () =>
      isWary() ? calledAt + WARY_CARD_GAP_MS - clock.steady() : 0,
    first(call) {
      timesOut += 1;
      return send(call).finally(() => (timesOut -= 1));
    },
    async inTurn(call, isHurried) {
      const queuedAt = clock.steady();
      for (;;) {
        const wait = waitForTurn(queuedAt, isHurried);
        if (wait <= 0) return send(call);
        await sleep(wait);
      }
    },
  };
}
