import { createStore } from 'zustand/vanilla';

export const newDevice = () =>
  createStore(() => ({ isOnline: true, isForeground: true }));

export const forever = new AbortController().signal;

export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
