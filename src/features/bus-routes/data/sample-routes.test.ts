import { runAtOnce } from '@/core/slices';
import sample from '@/features/bus/data/sample-buses.json';
import { buildGuide } from '../domain/guide';
import { packRoutes } from '../domain/packed-route';
import { createSampleRouteSource } from './sample-routes';

test('every sample bus is on a route from its stop to its destination', async () => {
  const page = await createSampleRouteSource().getRoutes({ skip: 0 });
  const routes = runAtOnce(packRoutes(page.ok ? page.value.rows : []));
  const byCode = new Map(sample.stops.map((stop) => [stop.code, stop]));
  const guide = runAtOnce(buildGuide(routes, byCode));

  for (const { serviceNo, stops, to } of sample.services) {
    const destination = byCode.get(to)?.description;
    for (const code of stops) {
      expect(guide.servicesAt(code)).toContainEqual(
        expect.objectContaining({ serviceNo, destination }),
      );
    }
  }
  expect(guide.acrossTheRoad('01012')?.code).toBe('01019');
  expect(guide.towards('01012')).toBe('Bugis Stn');
});
