import { plural } from './format';

const filters = {
  all: 'All',
  stop: 'Bus stops',
  station: 'Stations',
  line: 'Lines',
};

export const search = {
  field: 'Search stops, buses, stations and lines',
  placeholder: 'Stop, road, bus or station',
  clear: 'Clear search',
  filter: 'Show',
  filters,
  groups: { ...filters, bus: 'Buses' },
  bus: (serviceNo: string): string => `Bus ${serviceNo}`,
  recent: 'Recent searches',
  clearRecent: 'Clear recent searches',
  examplesTitle: 'Try searching for',
  examples: [
    { query: 'Bedok interchange', detail: 'A bus stop’s name' },
    { query: '01012', detail: 'The code on a bus stop’s sign' },
    { query: 'Victoria Street', detail: 'Every stop on a road' },
    { query: 'Bus 12', detail: 'A bus and its route' },
    { query: 'Jurong East', detail: 'A station’s name, or its code' },
    { query: 'Green line', detail: 'A line’s name or colour' },
  ],
  searching: 'Searching…',
  guess: 'No exact match. Showing close spellings.',
  tooShort: 'Type at least 2 letters to search names.',
  tooLong: (limit: number): string =>
    `A search can have at most ${plural(limit, 'character')}.`,
  noResults: (query: string): string => `No results for “${query}”.`,
  checkSpelling: 'Check the spelling, or try fewer words.',
  checkNumber: 'Check the number, or search by name.',
  sampleIsSmall: (stopCount: number): string =>
    `The sample data holds only ${plural(stopCount, 'bus stop')}. The full list needs an LTA account key.`,
  filteredOut: (query: string, filter: keyof typeof filters): string =>
    `No results for “${query}” in ${filters[filter]}.`,
  filteredOutDetail: 'Other filters have matches.',
  showAll: 'Show all results',
  capped: (limit: number): string =>
    `The first ${limit} results. Add a word to narrow them.`,
};
