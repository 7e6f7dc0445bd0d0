import { getEvent } from '../src/data/events';
import { createDraft } from '../src/domain/scorecard/editScorecard';
import { extractScorecard } from '../src/domain/scorecard/resultSets';
import { press } from './actions';
import { renderApp } from './renderApp';

/** The marks of `DECATHLON_KEYS`; the first nine score 8421 and all ten 9126. */
export const DECATHLON_MARKS = [1055, 780, 1600, 205, 4842, 1375, 5054, 545, 7190, 27611];

export function createEntries(marks, eventId = 'decathlon-men') {
  const { rows } = getEvent(eventId);
  return Object.fromEntries(marks.map((mark, index) => [rows[index].disciplineId, { mark }]));
}

export function createResultSet(index, fields = {}) {
  return {
    ...extractScorecard(createDraft('decathlon-men', '2026-06-01')),
    id: `set-${index}`,
    name: `Set ${index}`,
    entries: createEntries(DECATHLON_MARKS),
    createdAt: index,
    updatedAt: index,
    ...fields,
  };
}

/** Renders the app and opens the calculator of `eventId`. `draft` overrides fields of its draft. */
export async function openCalculator({ eventId = 'decathlon-men', draft, data, ...options } = {}) {
  const drafts = draft ? { [eventId]: { ...createDraft(eventId, '2027-06-09'), ...draft } } : {};
  const app = await renderApp({ ...options, data: { recentEventIds: [eventId], drafts, ...data } });
  await press('home-tile-calculators', `recent-event-${eventId}`);
  return app;
}
