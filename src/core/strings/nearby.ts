import { grouped, plural } from './format';

const PERMISSION_OFF = 'Location permission is off';
const WHY_LOCATION = 'Your location sorts the stops. It stays on this phone.';

export const nearby = {
  noStops: 'No bus stops within 1 km.',
  searchInstead: 'Search instead',
  metres: (metres: number): string => `${grouped(Math.round(metres))} m`,
  saved: 'Saved',
  permission: {
    unasked: { title: 'See the bus stops near you', detail: WHY_LOCATION },
    refused: { title: PERMISSION_OFF, detail: WHY_LOCATION },
    denied: {
      title: PERMISSION_OFF,
      detail: 'Allow it in Settings to see the stops near you.',
    },
  },
  /** Apple forbids "Allow" on a button that leads to its own prompt. */
  askPermission: 'Continue',
  switchedOff: {
    title: 'Location is switched off',
    detail: 'Turn on this phone’s location service to see the stops near you.',
  },
  locating: 'Finding your location…',
  noFix: {
    title: 'No location fix yet',
    detail: 'Still trying. It is quicker outdoors or with Wi-Fi on.',
  },
  unsupported: {
    title: 'This phone cannot give its location',
    detail:
      'Finding it needs Google Play services. You can still search for a stop.',
  },
  approximate: {
    title: 'Your location is approximate',
    detail: 'Distances may be wrong. Precise location helps.',
  },
  outdated: {
    title: 'Showing where you last were',
    detail: 'There is no new location fix yet.',
  },
  openSettings: 'Open settings',
  settings: 'Settings',
  settingsByHand:
    'Allow location for this app in your device or site settings.',
  useSample: 'Use sample location',
  atSample: 'Sample location: Bugis',
  useMine: 'Use my location',
  map: {
    title: 'Map',
    subtitle: (count: number): string =>
      `${count === 0 ? 'No stops' : plural(count, 'stop')} within 500 m`,
    open: 'Open the full map',
    showAll: 'Show all nearby stops',
    credit: '© OpenStreetMap contributors',
    failed: 'The map is not available.',
  },
};
