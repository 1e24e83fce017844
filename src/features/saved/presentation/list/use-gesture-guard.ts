import { useState } from 'react';

/** A browser sends a click just after the mouse ends a swipe or a drag. */
const AFTERMATH_MS = 100;

/** Lets a card tell a tap from the end of another gesture. */
export interface GestureGuard {
  begin(): void;
  end(): void;
  isActive(): boolean;
}

function createGestureGuard(): GestureGuard {
  let activeCount = 0;
  return {
    begin: () => void (activeCount += 1),
    end: () => void setTimeout(() => (activeCount -= 1), AFTERMATH_MS),
    isActive: () => activeCount > 0,
  };
}

export function useGestureGuard(): GestureGuard {
  return useState(createGestureGuard)[0];
}
