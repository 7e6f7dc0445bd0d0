import sortBy from 'lodash/sortBy';
import type { CombinedEvent, EventCategory, Sex } from '../domain/events/types';
import { events } from './events';

/** In display order. */
export const EVENT_CATEGORIES: EventCategory[] = ['intl', 'masters', 'other', 'national'];

/** Lists the events of `preferredSex` first. */
export function listCategoryEvents(category: EventCategory, preferredSex: Sex): CombinedEvent[] {
  return sortBy(
    events.filter((event) => event.category === category),
    (event) => event.sex !== preferredSex,
  );
}
