export const about = {
  open: 'Privacy and credits',
  title: 'Privacy',
  promise: 'This app collects no data about you, and shares none.',
  promiseDetail: 'It has no account, no server of its own and no analytics.',
  kept: {
    title: 'Kept on this phone',
    points: (hasOnlineMap: boolean): string[] => [
      'Your saved stops and stations, with their labels and buses.',
      hasOnlineMap
        ? 'Your last 10 searches, the tab you last used and the map switch below.'
        : 'Your last 10 searches and the tab you last used.',
      hasOnlineMap
        ? 'The public lists of bus stops and routes, and the map tiles you have seen.'
        : 'The public lists of bus stops and routes.',
      'Your position and bus times are never stored.',
    ],
  },
  sent: {
    title: 'What leaves this phone',
    points: (hasOnlineMap: boolean): string[] => [
      'The codes of the stops on screen go to LTA, to get their bus times.',
      'About once a week, the app asks LTA for its whole lists of stops and routes. Searches and route look-ups stay on this phone.',
      ...(hasOnlineMap
        ? [
            'The coordinates of map tiles go to OpenStreetMap, to draw the map.',
            'Both see your IP address. With the codes or tiles, it hints at where you are.',
          ]
        : [
            'LTA sees your IP address. With the codes, it hints at where you are.',
          ]),
      'Your position comes from this phone’s own location service, which Apple or Google runs under its own terms. This app never sends it.',
    ],
  },
  newPhone: {
    title: 'A new phone',
    points: [
      'Your saved list is in no cloud backup, so a new phone starts without it. You can carry it over as text, which leaves this phone only when you share it.',
      'On Android 12 and later, a direct phone-to-phone transfer may copy everything that this app keeps.',
    ],
  },
  onlineMap: 'Online map',
  onlineMapDetail: 'When off, the map uses only the tiles inside the app.',
  onlineMapNotStored:
    'This choice could not be stored, so it lasts until you close the app.',
  erase: 'Erase all data',
  eraseQuestion: 'Erase all data?',
  eraseDetail: (hasOnlineMap: boolean): string =>
    hasOnlineMap
      ? 'Your saved list, searches, the lists of stops and routes, and stored map tiles are removed from this phone. This cannot be undone. If the online map is off, it stays off.'
      : 'Your saved list, searches, and the lists of stops and routes are removed from this phone. This cannot be undone.',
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
