// `npm run search:score -- <stops.json> <queries.json>`: see docs/search.md.
import { readFileSync } from 'node:fs';
import { parseStopsPage } from '../src/features/bus/data/lta-replies';
import { railNetwork } from '../src/features/rail/data/reference';
import { search } from '../src/features/search/domain/search';

interface LabelledQuery {
  query: string;
  expectAnyOf: string[];
  kind: string;
}

const [stopsPath, queriesPath] = process.argv.slice(2);
if (!stopsPath || !queriesPath) {
  console.error('Usage: npm run search:score -- <stops.json> <queries.json>');
  process.exit(1);
}
const page = parseStopsPage({
  value: JSON.parse(readFileSync(stopsPath, 'utf8')),
});
if (!page.ok) {
  console.error(`${stopsPath} is not an array of LTA's stop rows.`);
  process.exit(1);
}
const data = { ...railNetwork, stops: page.value.stops };
const queries: LabelledQuery[] = JSON.parse(readFileSync(queriesPath, 'utf8'));

const missed = queries.filter(
  ({ query, expectAnyOf }) =>
    !search(query, 'all', data)
      .flatMap(({ results }) => results)
      .slice(0, 5)
      .some(
        (result) =>
          result.kind === 'stop' && expectAnyOf.includes(result.stop.code),
      ),
);
for (const { query, kind } of missed) console.log(`Missed (${kind}): ${query}`);
console.log(
  `${queries.length - missed.length} of ${queries.length} in the top five`,
);
