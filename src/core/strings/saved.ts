import { plural } from './format';

export const saved = {
  empty: 'Save a stop or station from its page.',
  emptyDetail: 'Tap the star there, and it waits for you here.',
  findStop: 'Find a stop',
  count: (count: number, limit: number): string => `${count} of ${limit}`,
  save: 'Save',
  justSaved: 'Saved',
  setUp: { bus_stop: 'Add buses and label', station: 'Add a label' },
  added: (count: number): string => `Added ${plural(count, 'place')}`,
  transfer: 'Move to a new phone',
  bringList: 'Bring a list from another phone',
  pick: 'Pick',
  pickAt: (name: string): string => `Pick my buses at ${name}`,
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
  labelExample: 'Label, such as Home',
  labelHint: 'Leave it blank to use the real name.',
  labelTooLong: (limit: number): string =>
    `A label can have at most ${limit} characters.`,
  done: 'Done',
  onlyRunningBuses: 'Buses that are not running now are missing here.',
  pickHint:
    'Pick the buses that you take. With none, Saved shows the three soonest.',
  writeFailed: 'Your last change is not stored yet',
  writeFailedDetail: 'This phone’s storage may be full. The app keeps trying.',
  damagedItems: (count: number): string =>
    `${plural(count, 'saved item')} could not be read`,
  damagedDetail: 'Nothing was erased: what could not be read is kept aside.',
  startAfresh: 'Start a new list',
  notStarted:
    'A new list could not be stored. This phone’s storage may be full.',
  locked: {
    storage: 'Your saved list could not be opened.',
    unreadable: 'Your saved list could not be read.',
    newer: 'Your saved list is from a newer version of this app.',
  },
  lockedDetail: {
    storage: 'It is kept as it was. Saving is off until it opens.',
    unreadable:
      'Start a new list to save again. The old one is kept aside on this phone.',
    newer: 'It is kept as it was. Update the app to open it.',
  },
};
