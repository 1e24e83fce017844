// The English catalogue: every word that the app shows or speaks.
import { about } from './about';
import { bus } from './bus';
import { common } from './common';
import { nearby } from './nearby';
import { rail } from './rail';
import { saved } from './saved';
import { search } from './search';

export const strings = { ...common, about, bus, nearby, rail, saved, search };
