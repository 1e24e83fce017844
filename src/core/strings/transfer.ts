import { grouped, plural } from './format';

const places = (count: number): string => plural(count, 'place');

export const transfer = {
  title: 'Move to a new phone',
  send: 'From this phone',
  sendDetail:
    'Send this text to yourself, and paste it on the new phone. It holds your places, labels and buses, and nothing else.',
  nothingToSend: 'Nothing is saved on this phone yet.',
  share: 'Share',
  cannotShare: 'Sharing is not available here. Select the text and copy it.',
  receive: 'To this phone',
  receiveDetail:
    'Paste the text from your old phone. What is saved here stays as it is.',
  field: 'Text from your old phone',
  placeholder: 'Paste here',
  clear: 'Clear the text',
  add: (count: number): string => `Add ${places(count)}`,
  nothingToAdd: 'There is nothing to add.',
  added: 'To add',
  leftOut: (count: number, limit: number): string =>
    `No room for ${places(count)}: Saved holds ${limit}`,
  alreadySaved: 'Already saved, and left as they are',
  buses: (services: readonly string[]): string =>
    `${services.length === 1 ? 'Bus' : 'Buses'} ${services.join(', ')}`,
  problems: {
    'no-list':
      'This text holds no saved list. Copy the message that starts with “SG Commute list”.',
    'cut-short':
      'This list is cut short. Copy all of it, from “SG Commute list” to the end of its last line.',
    newer:
      'This list is from a newer version of this app. Update the app, and paste it again.',
    several: 'This text holds more than one list. Paste one at a time.',
  },
  tooLarge: (characters: number, count: number): string =>
    `This text is too large: the limit is ${grouped(characters)} characters and ${places(count)}. Paste only the list.`,
  damaged: (place: number): string =>
    `Place ${place} in this list cannot be read. Send the list again from your old phone.`,
  labelTooLong: (place: number, limit: number): string =>
    `Place ${place} in this list has a label of more than ${limit} characters. Shorten it in the text.`,
};
