import { grouped, plural } from './format';

export const stopList = {
  loading: 'Loading stop list…',
  progress: (count: number): string => `${plural(count, 'stop')} so far`,
  offline: 'Connect to the internet to load bus stops.',
  offlineDetail: 'They load by themselves once you are online.',
  failed: 'The stop list could not be loaded.',
  retrying: 'The app keeps trying.',
  tooLarge: (limit: number): string =>
    `It has more than the ${grouped(limit)} stops that this app can hold.`,
};
