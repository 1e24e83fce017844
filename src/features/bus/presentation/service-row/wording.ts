// The words for a service's buses, shared by rows and chips so that they agree.
import { strings } from '@/core/strings';
import { dotted, spoken } from '@/core/strings/format';
import {
  hasTime,
  lacksRamp,
  type ComingBus,
  type Outlook,
} from '../../domain/countdown';

const text = strings.bus;

/** "Arr", the bare minutes or a dash, marked when it is from the timetable. */
export function formatMinutes({ bus, minutes }: ComingBus): string {
  if (minutes === null) return text.noTime;
  return (
    (bus.isScheduled ? text.scheduledMark : '') +
    (minutes === 0 ? text.arriving : minutes)
  );
}

export interface Remark {
  text: string;
  isWarning: boolean;
}

/** Why a service has no time, or that its last bus is near. */
export function remarkOn(
  { buses, schedule }: Outlook,
  isLoading: boolean,
): Remark | null {
  if (isLoading) return { text: text.updating, isWarning: false };
  if (buses.length === 0 && schedule.status === 'not-running') {
    const notRunning = strings.routes.notRunning(schedule.firstBus);
    return { text: notRunning, isWarning: false };
  }
  const lastBus = schedule.status === 'running' ? schedule.lastBus : null;
  const remark = dotted(
    !buses.some(hasTime) && text.noEstimate,
    lastBus && strings.routes.lastBus(lastBus),
  );
  return remark ? { text: remark, isWarning: lastBus !== null } : null;
}

/** When a bus comes, as a screen reader says it: "7 minutes, scheduled". */
export const speakTime = ({ bus, minutes }: ComingBus): string =>
  spoken(
    minutes === null ? text.spoken.noTime : text.spoken.minutes(minutes),
    bus.isScheduled && text.spoken.scheduled,
    bus.isSecondVisit && text.spoken.secondVisit,
  );

/** A bus's glyphs in words: "seats available, double deck…". */
export const speakVehicle = ({ bus }: ComingBus): string =>
  spoken(
    bus.load && text.spoken.load[bus.load],
    bus.type && text.spoken.type[bus.type],
    bus.wheelchair && text.spoken.wheelchair,
    lacksRamp(bus) && text.spoken.noRamp,
  );

/** "Bus 12 to Bedok Int". */
export const speakService = (serviceNo: string, bound?: string): string =>
  bound
    ? `${text.spoken.service(serviceNo)} ${bound}`
    : text.spoken.service(serviceNo);
