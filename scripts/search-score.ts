// `npm run search:score -- <stops.json> [queries.json]`: see docs/search.md.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { runAtOnce } from '../src/core/slices';
import { parseStopsPage } from '../src/features/bus/data/lta-replies';
import { railNetwork } from '../src/features/rail/data/reference';
import {
  indexRail,
  indexStops,
} from '../src/features/search/domain/place-matchers';
import { search } from '../src/features/search/domain/search';
import {
  roadCases,
  slipCases,
  stationCases,
  type SearchCase,
} from './search-cases';

const SLIP_COUNT = 1000;
const SLIP_PASS_MARK = 0.9;

interface LabelledQuery {
  query: string;
  expectAnyOf: string[];
}

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

const readJson = (path: string): unknown =>
  JSON.parse(readFileSync(path, 'utf8'));

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { seed: { type: 'string', default: '1' } },
});
const [stopsPath, queriesPath] = positionals;
const seed = Number(values.seed);
if (!stopsPath || !Number.isInteger(seed) || seed < 1) {
  fail('Usage: npm run search:score -- <stops.json> [queries.json] [--seed 1]');
}
const page = parseStopsPage({ value: readJson(stopsPath) });
if (!page.ok) fail(`${stopsPath} is not an array of LTA's stop rows.`);
const { stops } = page.value;
const { stations } = railNetwork;
const sources = {
  rail: runAtOnce(indexRail(railNetwork)),
  stops: runAtOnce(indexStops(stops)),
};

/** Prints a score and its misses. One below the pass mark fails the command. */
function report(title: string, cases: SearchCase[], passMark = 1): void {
  const missed = cases.filter(({ query, isMetBy }) => {
    const { groups } = search(query, 'all', sources);
    return !isMetBy(groups.flatMap(({ results }) => results));
  });
  const met = cases.length - missed.length;
  console.log(`${title}: ${met} of ${cases.length}`);
  for (const { query } of missed) console.log(`  Missed: ${query}`);
  if (met < cases.length * passMark) process.exitCode = 1;
}

report('Stations first for their names', stationCases(stations));
report('Roads, as signed and spelled out', roadCases(stops));
for (const [kind, names] of Object.entries({
  stops: stops.map(({ description }) => description),
  stations: stations.map(({ name }) => name),
})) {
  report(
    `Slips in the names of ${kind}, in the top five`,
    slipCases(names, SLIP_COUNT, seed),
    SLIP_PASS_MARK,
  );
}
if (queriesPath) {
  report(
    'Labelled queries in the top five',
    (readJson(queriesPath) as LabelledQuery[]).map(
      ({ query, expectAnyOf }) => ({
        query,
        isMetBy: (results) =>
          results.slice(0, 5).some(({ id }) => expectAnyOf.includes(id)),
      }),
    ),
  );
}
