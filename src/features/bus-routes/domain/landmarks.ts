import type { BusStop } from '@/features/bus/domain/bus-stop';

const SIDE_OR_EXIT = /^(Opp|Aft|Bef) | Exit\b.*$/gi;
const WELL_KNOWN = / (Stn|Int|Checkpt|Ferry Ter)$|^Changi Airport/;
const OTHER_STATION = /\b(Fire|Police|Sub|Svc|Caltex|Railway|Pumping) Stn$/;

/** "Opp Bugis Stn Exit C/Parkview Sq" names Bugis Stn and Parkview Sq. */
const placesIn = ({ description }: BusStop): string[] =>
  description.split('/').map((part) => part.trim().replace(SIDE_OR_EXIT, ''));

/** What a stop is named for, whichever side of it the stop is on. */
export const placeAt = (stop: BusStop): string =>
  placesIn(stop)[0] ?? stop.description;

/** The station, interchange or the like that a stop is named for, if any. */
export const landmarkAt = (stop: BusStop): string | null =>
  placesIn(stop).find(
    (place) => WELL_KNOWN.test(place) && !OTHER_STATION.test(place),
  ) ?? null;

/** The same for Bedok Stn and Bedok Int, which are one place to a rider. */
export const placeKey = (name: string): string =>
  name.toLowerCase().replace(/ (stn|int|ter)$/, '');
