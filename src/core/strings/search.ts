import { plural } from './format';

export const search = {
  field: 'Search stops, stations and lines',
  placeholder: 'Stop, road, station or line',
  clear: 'Clear search',
  filter: 'Show',
  filters: {
    all: 'All',
    stop: 'Bus stops',
    station: 'Stations',
    line: 'Lines',
  },
  recent: 'Recent searches',
  clearRecent: 'Clear recent searches',
  intro: 'Search by name, road or code.',
  introDetail: 'Try “bedok interchange”, “01012” or “EW24”.',
  tooShort: 'Type at least 2 letters to search names.',
  tooLong: (limit: number): string =>
    `A search can have at most ${plural(limit, 'character')}.`,
  noResults: (query: string): string => `No results for “${query}”.`,
  noResultsDetail: 'Check the spelling, or try fewer words.',
  capped: (limit: number): string =>
    `The first ${limit} results. Add a word to narrow them.`,
};
