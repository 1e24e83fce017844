import type { FailureCause } from '../result';

const causes: Record<FailureCause, string> = {
  network: 'The connection failed.',
  timeout: 'The service took too long to answer.',
  rejected: 'The service refused this app’s key.',
  server: 'The service is having trouble.',
  unreadable: 'The reply could not be read.',
  incomplete: 'The reply was incomplete.',
  'too-large': 'The reply is larger than this app can hold.',
  'not-connected': 'This app is not connected to a source.',
  storage: 'This phone’s storage could not be used.',
};

export const common = {
  tabs: {
    nearby: 'Nearby',
    search: 'Search',
    saved: 'Saved',
    alerts: 'Alerts',
  },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  refresh: 'Refresh',
  retry: 'Try again',
  goHome: 'Go to Nearby',
  goToSaved: 'Go to Saved',
  offline: 'Offline',
  advertisement: 'Advertisement',
  causes,
  updated: (time: string): string => `Updated ${time}`,
  lastUpdated: (time: string): string => `Last updated ${time}`,
  cannotOpen: (url: string): string => `Could not open ${url}`,
  notFound: {
    title: 'Not found',
    page: 'There is no such page.',
    detail: 'The link may be mistyped or out of date.',
  },
  crash: {
    title: 'This screen could not be shown.',
    detail: 'Your saved stops and stations are safe.',
  },
  sample: {
    label: 'Sample data',
    times: 'Not real bus times',
    status: 'Not real rail status',
    hint: 'Opens the sample controls',
    subtitle: 'Try how the app copes with failure',
    busFeed: 'Bus feed',
    busFaults: {
      none: 'Working',
      timeout: 'Time out',
      unavailable: '503',
      'rejected-key': 'Reject key',
    },
    railSources: 'Crowd and alerts',
    ads: 'Ad banner',
    health: { working: 'Working', failing: 'Failing' },
    sendPush: 'Send a test message',
    testPush: (count: number): string => `Test message ${count}`,
  },
};
