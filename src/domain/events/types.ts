import type { Mark } from '../marks/types';

export const SEXES = ['M', 'F'] as const;
export type Sex = (typeof SEXES)[number];

export const DISCIPLINE_GROUPS = ['sprints', 'jumps', 'throws', 'distance'] as const;
export type DisciplineGroup = (typeof DISCIPLINE_GROUPS)[number];

export type DisciplineId = string;
export type DisciplineKind = 'track' | 'jump' | 'throw';

export type Discipline = {
  id: DisciplineId;
  name: string;
  shortName: string;
  kind: DisciplineKind;
  group: DisciplineGroup;
  distanceM?: number;
  plausibleMin: Mark;
  plausibleMax: Mark;
  worldRecord: Partial<Record<Sex, Mark>>;
  /** Key of this discipline's factors in an age factor edition. */
  ageFactorId?: string;
};

export type EventCategory = 'intl' | 'masters' | 'other' | 'national';
export type ScoringStatus = 'verified' | 'unconfirmed' | 'estimated';
export type Venue = 'outdoor' | 'indoor';

export type EventRow = {
  disciplineId: DisciplineId;
  formulaId: string;
  /** Implement weight or hurdle height of a national event. */
  equipmentLabel?: string;
};

export type CombinedEvent = {
  id: string;
  name: string;
  localName?: string;
  sex: Sex;
  category: EventCategory;
  /** ISO 3166-1 alpha-2 code of a national event. */
  country?: string;
  ageGroup: string;
  venue: Venue;
  ageGradable: boolean;
  scoringStatus: ScoringStatus;
  rowCountsByDay: number[];
  rows: EventRow[];
};
