import { plural } from './format';

export const saved = {
  empty: 'Save a stop or station from its page.',
  emptyDetail: 'Tap the star there, and it waits for you here.',
  findStop: 'Find a stop',
  count: (count: number, limit: number): string => `${count} of ${limit}`,
  save: 'Save',
  unsave: 'Remove from Saved',
  full: (limit: number): string => `Saved list is full (${limit})`,
  removed: (name: string): string => `Removed “${name}”`,
  undo: 'Undo',
  stopGone: 'Stop no longer listed',
  stationGone: 'Station no longer listed',
  menu: (name: string): string => `Options for ${name}`,
  rename: 'Rename',
  myBuses: 'My buses',
  moveUp: 'Move up',
  moveDown: 'Move down',
  delete: 'Delete',
  label: 'Label',
  labelHint: 'Leave it blank to use the real name.',
  labelTooLong: (limit: number): string =>
    `A label can have at most ${limit} characters.`,
  saveLabel: 'Save label',
  pickHint:
    'Pick the buses for this card. With none, it shows the three soonest.',
  notRunning: 'Not running now',
  writeFailed: 'Your last change is not stored yet',
  writeFailedDetail: 'This phone’s storage may be full. The app keeps trying.',
  damagedItems: (count: number): string =>
    `${plural(count, 'saved item')} could not be read`,
  locked: {
    storage: 'Your saved list could not be opened.',
    unreadable: 'Your saved list could not be read.',
    newer: 'Your saved list is from a newer version of this app.',
  },
  lockedDetail: {
    storage: 'It is kept as it was. Saving is off until it opens.',
    unreadable:
      'It is kept as it was, and saving is off. To start again, erase all data on the Privacy page.',
    newer: 'It is kept as it was. Update the app to open it.',
  },
};
