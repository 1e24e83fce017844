const TYPED_CODE = /^([A-Z]{2})[\s-]*0*(\d{1,2})$/;

/**
 * Reads a station code as people type it: "ns01" is NS1, and "ew 24" is EW24.
 * Gives `null` for text of any other shape. No station need have the code.
 */
export function readStationCode(text: string): string | null {
  const match = TYPED_CODE.exec(text.trim().toUpperCase());
  return match && `${match[1]}${match[2]}`;
}
