export const about = {
  open: 'Privacy and credits',
  title: 'Privacy',
  promise: 'This app collects no data about you, and shares none.',
  promiseDetail: 'It has no account, no server of its own and no analytics.',
  kept: {
    title: 'Kept on this phone',
    points: [
      'Your saved stops and stations, with their labels and buses.',
      'Your last 10 searches, the tab you last used and the map switch below.',
      'The public list of bus stops, and the map tiles you have seen.',
      'Your position and bus times are never stored.',
    ],
  },
  sent: {
    title: 'What leaves this phone',
    points: [
      'The codes of the stops on screen go to LTA, to get their bus times.',
      'The coordinates of map tiles go to OpenStreetMap, to draw the map.',
      'Both see your IP address. With the codes or tiles, it hints at where you are.',
      'Your position comes from this phone’s own location service, which Apple or Google runs under its own terms. This app never sends it.',
    ],
  },
  onlineMap: 'Online map',
  onlineMapDetail: 'When off, the map uses only the tiles inside the app.',
  onlineMapNotStored:
    'This choice could not be stored, so it lasts until you close the app.',
  erase: 'Erase all data',
  eraseQuestion: 'Erase all data?',
  eraseDetail:
    'Your saved list, searches, the stop list and stored map tiles are removed from this phone. This cannot be undone. If the online map is off, it stays off.',
  eraseConfirm: 'Erase',
  erased: 'All data erased',
  eraseFailed: 'Not everything could be erased. Try again.',
  credits: 'Credits',
  ltaNotice:
    'Contains bus and rail data from LTA DataMall, under the Singapore Open Data Licence 1.0. LTA does not endorse this app.',
  mapLicence: 'Map data, ODbL',
  railCredit: (terms: string | null): string =>
    terms ? `Rail data, ${terms}` : 'Rail data',
  railVersion: (version: string, date: string): string =>
    `Rail reference ${version}, compiled ${date}.`,
  font: 'Inter',
  fontLicence: 'Typeface, SIL Open Font License 1.1',
};
