import type { Coordinates } from '@/core/geo';

export interface BusStop extends Coordinates {
  code: string;
  description: string;
  roadName: string;
}

/** Five digits. LTA has also listed codes such as `N4401`. */
export const STOP_CODE = /^[0-9A-Z]\d{4}$/;

/** Reads a code as people write it, with or without its leading zero. */
export function parseStopCode(text: string): string | null {
  const typed = text.trim().toUpperCase();
  const code = /^\d{4}$/.test(typed) ? `0${typed}` : typed;
  return STOP_CODE.test(code) ? code : null;
}
