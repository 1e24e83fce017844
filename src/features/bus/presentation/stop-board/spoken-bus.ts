import { strings } from '@/core/strings';
import { spoken } from '@/core/strings/format';
import type { ComingBus } from '../../domain/countdown';

/** One bus as a screen reader says it: "7 minutes, seats available…". */
export function speakBus(
  { bus, minutes }: ComingBus,
  ownDestination: string | null,
): string {
  const words = strings.bus.spoken;
  if (minutes === null) return strings.bus.noEstimate;
  return spoken(
    words.minutes(minutes),
    bus.isScheduled && words.scheduled,
    bus.isSecondVisit && words.secondVisit,
    ownDestination,
    bus.load && words.load[bus.load],
    bus.type && words.type[bus.type],
    bus.wheelchair && words.wheelchair,
  );
}
