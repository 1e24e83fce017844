import { createStore } from 'zustand/vanilla';

export const newDevice = () =>
  createStore(() => ({ isOnline: true, isForeground: true }));

export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
