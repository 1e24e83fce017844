import { useState } from 'react';

/** A screen's handle on one of its sheets. */
export interface SheetControl {
  phase: 'closed' | 'open' | 'closing';
  open(): void;
  /** Slides the sheet away. Nothing takes a tap until it has gone. */
  close(): void;
  /** For `Sheet` to call when it has left the screen. */
  onClosed(): void;
}

export function useSheetControl(): SheetControl {
  const [phase, setPhase] = useState<SheetControl['phase']>('closed');
  return {
    phase,
    open: () => setPhase('open'),
    close: () => setPhase((now) => (now === 'open' ? 'closing' : now)),
    onClosed: () => setPhase('closed'),
  };
}
