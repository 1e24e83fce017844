import * as fc from 'fast-check';
import sample from '@/features/bus/data/sample-buses.json';
import { nearestStops } from '../nearest-stops';
import { pinAt, placeNames } from './names';
import { distance, placePins } from './pins';
import { fitCamera, project, unproject } from './viewport';

const BUGIS = { lat: 1.29821, lng: 103.85549 };
const SIZE = { width: 320, height: 460 };
const MARGINS = { top: 44, bottom: 44, sides: 28 };

/** The full map of a small phone, for a user among the city's crowded stops. */
function layOut(user, zoom?) {
  const pins = nearestStops(sample.stops, user).pins.map(
    ({ stop, number }) => ({
      stop,
      number: number <= 20 ? number : null,
      name: stop.description,
      isSaved: number === 16,
      heading: null,
    }),
  );
  const places = [user, ...pins.map(({ stop }) => stop)];
  const viewport = {
    ...fitCamera(places, SIZE, MARGINS),
    ...SIZE,
    ...(zoom && { zoom }),
  };
  const placed = placePins(pins, user, viewport);
  return { ...placed, viewport, names: placeNames(placed, SIZE, 1) };
}

const pairsOf = (items) =>
  items.flatMap((a, index) => items.slice(0, index).map((b) => [a, b]));

test('it projects as MapLibre does: the world is 512 points wide at zoom 0', () => {
  const world = {
    center: { lat: 0, lng: 0 },
    zoom: 0,
    width: 512,
    height: 512,
  };
  const corner = project({ lat: 85.051129, lng: 180 }, world);
  expect(corner).toEqual({ x: 512, y: expect.closeTo(0) });
  expect(unproject(corner, world).lat).toBeCloseTo(85.051129);
});

test('wherever the user stands, every pin is in view, clear of the rest, and can be tapped', () => {
  const offset = fc.integer({ min: -400, max: 400 }).map((step) => step / 1e5);
  fc.assert(
    fc.property(offset, offset, (north, east) => {
      const layout = layOut({ lat: BUGIS.lat + north, lng: BUGIS.lng + east });
      const { dot, pins, names } = layout;
      const isCut = (x, y, width, height) =>
        Math.min(x, SIZE.width - x) < width / 2 ||
        Math.min(y, SIZE.height - y) < height / 2;

      expect(
        pins.filter(({ x, y, radius }) => isCut(x, y, 2 * radius, 2 * radius)),
      ).toEqual([]);
      expect(
        names.filter(({ x, y, width, height }) => isCut(x, y, width, height)),
      ).toEqual([]);
      expect(
        pairsOf([dot, ...pins]).filter(
          ([a, b]) => distance(a, b) < a.radius + b.radius - 1,
        ),
      ).toEqual([]);
      expect(pins.map((pin) => pinAt(pin, layout, 22))).toEqual(pins);
      expect(names.map((name) => pinAt(name, layout, 22))).toEqual(
        names.map(({ pin }) => pin),
      );
    }),
    { seed: 1, examples: [[0, 0]] },
  );
});

test('a saved stop is named first, and zooming in names all and puts each in its true place', () => {
  expect(layOut(BUGIS).names[0].pin.number).toBe(16);

  const { pins, names, viewport } = layOut({ ...BUGIS, lat: 1.2984 }, 18);
  expect(names).toHaveLength(pins.length);
  for (const pin of pins)
    expect(pin).toMatchObject(project(pin.stop, viewport));
});

test('a user with no stops around gets a street-level map', () => {
  expect(fitCamera([BUGIS], SIZE, MARGINS)).toEqual({
    zoom: 16,
    center: {
      lat: expect.closeTo(BUGIS.lat, 6),
      lng: expect.closeTo(BUGIS.lng, 6),
    },
  });
});
