import type { FailureCause, Result } from '../result';
import type { ListSource, Page } from './definition';

/** So many unreadable or repeated rows are never held against a list. */
const FORGIVEN_ROWS = 5;
const MAX_LOST_SHARE_OF_PAGE = 0.2;
const MAX_LOST_SHARE_OF_LIST = 0.02;

/** A run of pages this small would take thousands of calls to finish a list. */
const TINY_PAGE_ROWS = 20;
const MAX_TINY_PAGES = 5;

/**
 * `stalled` can be carried on from the same page. After `spoiled` the rows so
 * far are worthless, and the download has to start over.
 */
export type Step<Row> =
  | { kind: 'advanced'; rowCount: number }
  | { kind: 'whole'; rows: Row[] }
  | { kind: 'stalled' | 'spoiled'; cause: FailureCause };

export interface Download<Row> {
  /** Fetches one page. With `looksAhead`, the next is asked for beside it. */
  step(looksAhead: boolean): Promise<Step<Row>>;
}

const losesTooMany = (kept: number, sent: number, share: number): boolean =>
  sent - kept > Math.max(FORGIVEN_ROWS, sent * share);

/**
 * Collects a list that has no total and no fixed page size.
 *
 * An empty page may be a glitch, so it does not end the list. The end is
 * confirmed by asking from the last row, and getting that row alone.
 */
export function startDownload<Row>({
  getPage,
  keyOf,
  maxRows,
}: ListSource<Row>): Download<Row> {
  const rows = new Map<string, Row>();
  let skip = 0;
  let pageSize = 0;
  let tinyPages = 0;
  let isAtEmptyPage = false;
  let ahead: { skip: number; page: Promise<Result<Page<Row>>> } | null = null;

  function fetchPage(from: number, looksAhead: boolean) {
    const page = ahead?.skip === from ? ahead.page : getPage(from);
    const next = from + pageSize;
    ahead = looksAhead ? { skip: next, page: getPage(next) } : null;
    return page;
  }

  function finish(): Step<Row> {
    return rows.size === 0 ||
      losesTooMany(rows.size, skip, MAX_LOST_SHARE_OF_LIST)
      ? { kind: 'spoiled', cause: 'unreadable' }
      : { kind: 'whole', rows: [...rows.values()] };
  }

  function add(page: Page<Row>, from: number): Step<Row> {
    if (losesTooMany(page.rows.length, page.rowCount, MAX_LOST_SHARE_OF_PAGE)) {
      return { kind: 'stalled', cause: 'unreadable' };
    }
    const fresh = page.rows.filter((row) => !rows.has(keyOf(row)));
    if (losesTooMany(fresh.length, page.rowCount, MAX_LOST_SHARE_OF_PAGE)) {
      return { kind: 'stalled', cause: 'incomplete' };
    }
    for (const row of fresh) rows.set(keyOf(row), row);
    skip = from + page.rowCount;
    pageSize = page.rowCount;
    tinyPages = pageSize < TINY_PAGE_ROWS ? tinyPages + 1 : 0;
    isAtEmptyPage = false;

    if (rows.size > maxRows) return { kind: 'spoiled', cause: 'too-large' };
    if (tinyPages > MAX_TINY_PAGES) {
      return { kind: 'spoiled', cause: 'incomplete' };
    }
    return { kind: 'advanced', rowCount: rows.size };
  }

  async function step(looksAhead: boolean): Promise<Step<Row>> {
    const from = isAtEmptyPage ? skip - 1 : skip;
    // Only a run of equal pages says where the next one starts.
    const isInRun = !isAtEmptyPage && skip > 0 && skip % pageSize === 0;
    const page = await fetchPage(from, looksAhead && isInRun);
    if (!page.ok) return { kind: 'stalled', cause: page.cause };

    const { rowCount } = page.value;
    if (isAtEmptyPage && rowCount === 1) return finish();
    if (rowCount > 0) return add(page.value, from);
    if (isAtEmptyPage || skip === 0) {
      return { kind: 'stalled', cause: 'incomplete' };
    }
    isAtEmptyPage = true;
    return step(false);
  }

  return {
    async step(looksAhead) {
      const result = await step(looksAhead);
      // A page that was fetched ahead may have met the same trouble.
      if (result.kind === 'stalled') ahead = null;
      return result;
    },
  };
}
