/**
 * Singapore's gazetted public holidays, with the Mondays given in lieu, as
 * `MM-DD` by year.
 *
 * The source is the Ministry of Manpower's "Singapore Public Holidays"
 * (data.gov.sg, collection 691). It announces each year's around June of the
 * year before. Add only gazetted years: a missing one is reported as not known.
 */
// prettier-ignore
export const PUBLIC_HOLIDAYS: Record<string, readonly string[] | undefined> = {
  2026: [
    '01-01', '02-17', '02-18', '03-21', '04-03', '05-01', '05-27',
    '05-31', '06-01', '08-09', '08-10', '11-08', '11-09', '12-25',
  ],
  2027: [
    '01-01', '02-06', '02-07', '02-08', '03-10', '03-26', '05-01',
    '05-17', '05-20', '08-09', '10-28', '12-25',
  ],
};
