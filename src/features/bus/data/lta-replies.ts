// LTA DataMall's wire format, checked and mapped. A bad value costs that value,
// a bad row that row, and only a bad envelope the whole reply.
import * as z from 'zod/mini';
import { failure, success, type Result } from '@/core/result';
import { collapseSpaces } from '@/core/text';
import { orNull, validRows } from '@/core/validation';
import {
  BUS_TYPES,
  LOADS,
  type BusArrival,
  type NextBus,
} from '../domain/bus-arrival';
import type { StopsPage } from '../domain/bus-data-source';
import { parseStopCode, STOP_CODE } from '../domain/bus-stop';

/** Ten times the busiest stop's. Checking and sorting more would stall the screen. */
const MAX_SERVICES = 500;

const stopCode = z.string().check(z.regex(STOP_CODE));
const text = orNull(z.string());

const stopsReply = z.object({ value: z.array(z.unknown()) });

const stopRow = z.object({
  BusStopCode: stopCode,
  Description: text,
  RoadName: text,
  Latitude: z.number().check(z.gte(-90), z.lte(90)),
  Longitude: z.number().check(z.gte(-180), z.lte(180)),
});

const arrivalsReply = z.object({
  BusStopCode: z.nullish(z.union([z.string(), z.number()])),
  Services: z.array(z.unknown()),
});

const busField = orNull(
  z.object({
    OriginCode: orNull(stopCode),
    DestinationCode: orNull(stopCode),
    // With no offset, a time would be read in the phone's own zone.
    EstimatedArrival: orNull(z.iso.datetime({ offset: true })),
    Monitored: orNull(z.number()),
    Latitude: text,
    Longitude: text,
    VisitNumber: text,
    Load: orNull(z.enum(LOADS)),
    Feature: text,
    Type: orNull(z.enum(BUS_TYPES)),
  }),
);

const serviceRow = z.object({
  ServiceNo: z.string().check(z.trim(), z.minLength(1), z.maxLength(12)),
  Operator: text,
  NextBus: busField,
  NextBus2: busField,
  NextBus3: busField,
});

/** Six decimals are 11 cm, and a third of the storage of LTA's fourteen. */
const rounded = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

/** Fails with `unreadable`. */
export function parseStopsPage(body: unknown): Result<StopsPage> {
  const reply = stopsReply.safeParse(body);
  if (!reply.success) return failure('unreadable');
  const stops = validRows(stopRow, reply.data.value).map((row) => ({
    code: row.BusStopCode,
    description: collapseSpaces(row.Description ?? '') || row.BusStopCode,
    roadName: collapseSpaces(row.RoadName ?? ''),
    lat: rounded(row.Latitude),
    lng: rounded(row.Longitude),
  }));
  return success({ stops, rowCount: reply.data.value.length });
}

function toNextBus(bus: z.infer<typeof busField>): NextBus[] {
  // A missing bus is sent as an object of empty strings.
  if (!bus?.EstimatedArrival && !bus?.DestinationCode) return [];
  return [
    {
      estimatedArrival: Date.parse(bus.EstimatedArrival ?? '') || null,
      load: bus.Load,
      wheelchair: bus.Feature === 'WAB',
      type: bus.Type,
      lat: Number(bus.Latitude) || null,
      lng: Number(bus.Longitude) || null,
      isScheduled: bus.Monitored === 0,
      isSecondVisit: bus.VisitNumber === '2',
      isLoop: bus.OriginCode !== null && bus.OriginCode === bus.DestinationCode,
      destinationCode: bus.DestinationCode,
    },
  ];
}

/** Puts the timed buses in order; one with no time keeps its place. */
function soonestFirst(buses: NextBus[]): NextBus[] {
  const timed = buses
    .filter((bus) => bus.estimatedArrival !== null)
    .sort((a, b) => (a.estimatedArrival ?? 0) - (b.estimatedArrival ?? 0));
  return buses.map((bus) =>
    bus.estimatedArrival === null ? bus : (timed.shift() ?? bus),
  );
}

/** Fails with `too-large`, or `unreadable`, also for a reply about another stop. */
export function parseArrivals(
  body: unknown,
  askedCode: string,
): Result<BusArrival[]> {
  const reply = arrivalsReply.safeParse(body);
  if (!reply.success) return failure('unreadable');
  const code = parseStopCode(String(reply.data.BusStopCode || askedCode));
  if (code !== askedCode) return failure('unreadable');
  if (reply.data.Services.length > MAX_SERVICES) return failure('too-large');

  const services = validRows(serviceRow, reply.data.Services).map((row) => ({
    serviceNo: row.ServiceNo,
    operator: row.Operator ?? '',
    nextBuses: soonestFirst(
      [row.NextBus, row.NextBus2, row.NextBus3].flatMap(toNextBus),
    ),
  }));
  // Rows that all failed must not pass for "no buses".
  return services.length === 0 && reply.data.Services.length > 0
    ? failure('unreadable')
    : success(services);
}
