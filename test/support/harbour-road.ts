// One straight road with a few services, for tests of the board's route facts.
import { wireHours, wireRoute } from '../../scripts/fake-feed/made-up-routes';

export const WEST_INT = '70009';
const ZOO = '70119';
export const MARKET = '70011';
export const OPP_MARKET = '70019';
export const LIBRARY = '70021';
export const STATION = '70031';
const VIVOCITY = '70041';
export const EAST_INT = '70109';

const stop = (BusStopCode, Description, place, RoadName = 'Harbour Rd') => ({
  BusStopCode,
  Description,
  RoadName,
  Latitude: BusStopCode === OPP_MARKET ? 1.3998 : 1.4,
  Longitude: 103.8 + place * 0.004,
});

const STOPS = [
  stop(WEST_INT, 'West Int', 0),
  stop(ZOO, 'Zoo', 1),
  stop(MARKET, 'Market', 2),
  stop(OPP_MARKET, 'Opp Market', 2),
  stop(LIBRARY, 'Library', 3),
  stop(STATION, 'Harbour Stn', 4),
  stop(VIVOCITY, 'VivoCity', 5, 'Pier Way'),
  stop(EAST_INT, 'East Int', 6),
];

const EASTWARD = [WEST_INT, MARKET, LIBRARY, STATION, VIVOCITY, EAST_INT];

/** 10 runs both ways, 20 in the evening only, 30 until 08:30, and 40 is a loop. */
const ROUTES = [
  ...wireRoute('10', EASTWARD),
  ...wireRoute('10', [EAST_INT, OPP_MARKET, ZOO, WEST_INT], { Direction: 2 }),
  ...wireRoute('20', EASTWARD, wireHours(['1805', '1900'])),
  ...wireRoute(
    '30',
    [WEST_INT, MARKET, LIBRARY, STATION],
    wireHours(['0600', '0830']),
  ),
  ...wireRoute('40', [WEST_INT, LIBRARY, STATION, VIVOCITY, LIBRARY, WEST_INT]),
];

export function addHarbourRoad(feed) {
  feed.stops = [...feed.stops, ...STOPS];
  feed.routes = ROUTES;
}
