import sample from '../../src/features/bus/data/sample-buses.json';

/** A row of LTA's BusStops reply. */
export interface StopRow {
  BusStopCode: string;
  Description: string;
  RoadName: string;
  Latitude: number;
  Longitude: number;
}

const words = (list: string): string[] => list.split(',');
const TOWNS = words(
  'Bedok,Tampines,Yishun,Hougang,Clementi,Bishan,Punggol,Sengkang,Jurong West,Bt Batok,Ang Mo Kio,Toa Payoh,Pasir Ris,Woodlands,Tuas,Changi,Kranji,Simei,Eunos,Kallang',
);
const SYLLABLES = words(
  'ka,lim,tan,mer,ri,sun,vale,ton,ber,lo,wei,ash,den,mon,ra,sel,hill,ford',
);
const PLACES = words(
  'Pr Sch,Sec Sch,Stn,CC,Ch,Condo,Pk,Gdns,Ind Est,Ctr,Mque,Twrs',
);
const SIDES = words(',,Opp ,Opp ,Aft ,Bef ');
const ROADS = words('Ave,St,Rd,Dr,Ctrl');

/** A small seeded generator, so that every run sees the same list. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/**
 * The sample's real stops, padded to `count` with ones named in LTA's manner.
 * The padding keeps clear of the city, so the stops near Bugis stay the same.
 */
export function madeUpStops(count: number): StopRow[] {
  const random = seededRandom(2027);
  const pick = (list: string[]): string =>
    list[Math.floor(random() * list.length)] ?? '';
  const number = (below: number): number => 1 + Math.floor(random() * below);
  const coined = (): string =>
    [0, 1, 2]
      .map(() => pick(SYLLABLES))
      .join('')
      .replace(/./, (first) => first.toUpperCase());

  const rows = sample.stops.map((stop): StopRow => ({
    BusStopCode: stop.code,
    Description: stop.description,
    RoadName: stop.roadName,
    Latitude: stop.lat,
    Longitude: stop.lng,
  }));
  const taken = new Set(rows.map((row) => row.BusStopCode));
  for (let code = 20_000; rows.length < count; code++) {
    if (taken.has(String(code))) continue;
    const name =
      random() < 0.35
        ? `Blk ${number(999)}`
        : `${random() < 0.25 ? pick(TOWNS) : coined()} ${pick(PLACES)}`;
    rows.push({
      BusStopCode: String(code),
      Description: pick(SIDES) + name,
      RoadName: `${pick(TOWNS)} ${pick(ROADS)} ${number(9)}`,
      Latitude: 1.32 + random() * 0.12,
      Longitude: 103.65 + random() * 0.33,
    });
  }
  return rows;
}
