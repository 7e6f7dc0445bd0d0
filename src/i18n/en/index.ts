import backup from './backup.json';
import calculator from './calculator.json';
import common from './common.json';
import competitions from './competitions.json';
import events from './events.json';
import grading from './grading.json';
import home from './home.json';
import marks from './marks.json';
import profile from './profile.json';
import records from './records.json';
import reference from './reference.json';
import reverse from './reverse.json';
import storage from './storage.json';
import timers from './timers.json';
import training from './training.json';

export const en = {
  backup,
  calculator,
  common,
  competitions,
  events,
  grading,
  home,
  marks,
  profile,
  records,
  reference,
  reverse,
  storage,
  timers,
  training,
  /** The display name of each stored collection. */
  collections: {
    ...profile.collections,
    ...calculator.collections,
    ...competitions.collections,
    ...records.collections,
    ...training.collections,
    ...timers.collections,
  },
};
