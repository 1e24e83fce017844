// The phone that the native mocks answer for. Tests change it and read it.

export const BUGIS = { latitude: 1.29821, longitude: 103.85549, accuracy: 10 };

export const northOfBugis = (metres) => ({
  ...BUGIS,
  latitude: BUGIS.latitude + metres / 111_195,
});

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

const newPhone = () => ({
  settings: {} as object,
  /** The link that opened the app. */
  link: null as string | null,
  storage: new Map<string, string>(),
  failsToWrite: (_key: string) => false,
  failsToRead: (_key: string) => false,

  isOnline: true,
  networkListeners: new Set<(state: object) => void>(),
  appStateListeners: new Set<(state: string) => void>(),
  focusListeners: new Set<() => void>(),

  permission: GRANTED,
  permissionAnswer: GRANTED,
  permissionRequests: 0,
  isLocationOn: true,
  hasPlayServices: true,
  /** `null` is a fix that never comes. */
  position: BUGIS as typeof BUGIS | null,
  lastKnownPosition: null as typeof BUGIS | null,
  positionListeners: new Set<(location: object) => void>(),

  isMapBroken: false,
  mapHeaders: {} as Record<string, string>,
  tileCacheClears: 0,
});

export const phone = newPhone();

export function resetPhone() {
  // The map sets its headers once, when its module loads.
  Object.assign(phone, newPhone(), { mapHeaders: phone.mapHeaders });
}

/** AsyncStorage's interface over the phone's storage. */
export const phoneStorage = {
  async getItem(key) {
    if (phone.failsToRead(key)) throw new Error('Cannot read');
    return phone.storage.get(key) ?? null;
  },
  async setItem(key, value) {
    if (phone.failsToWrite(key)) throw new Error('The disk is full');
    phone.storage.set(key, value);
  },
  getAllKeys: async () => [...phone.storage.keys()],
  async multiRemove(keys) {
    keys.forEach((key) => phone.storage.delete(key));
  },
};

/** Adds a listener as a native module does. */
export function listen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
