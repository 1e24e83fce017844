// The English catalogue: every word that the app shows or speaks.
import { about } from './about';
import { bus } from './bus';
import { common } from './common';
import { nearby } from './nearby';
import { rail } from './rail';
import { routes } from './routes';
import { saved } from './saved';
import { search } from './search';
import { stopList } from './stop-list';
import { transfer } from './transfer';

export const strings = {
  ...common,
  about,
  bus,
  nearby,
  rail,
  routes,
  saved,
  search,
  stopList,
  transfer,
};
