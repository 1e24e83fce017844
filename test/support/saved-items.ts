import { madeUpStops } from '../../scripts/fake-feed/made-up-stops';

export const savedStop = (refId, fields = {}) => ({
  id: `id-${refId}`,
  kind: 'bus_stop',
  refId,
  label: null,
  services: [],
  ...fields,
});

export const savedStation = (refId, fields = {}) =>
  savedStop(refId, { kind: 'station', ...fields });

/** Fifty real stops, none of them Bedok Int (84009). */
export const FIFTY_SAVED = madeUpStops(0)
  .slice(0, 50)
  .map((stop) => savedStop(stop.BusStopCode));

export const storedList = (items) => JSON.stringify({ version: 1, items });
