import sortBy from 'lodash/sortBy';
import type { CombinedEvent, EventCategory, Sex } from '../domain/events/types';
import { events } from './events';

/** In display order. */
export const EVENT_CATEGORIES: EventCategory[] = ['intl', 'masters', 'other', 'national'];

const OLYMPIC_EVENT_IDS = ['decathlon-men', 'heptathlon-women'];

/** Lists the two Olympic events first, then the other events of `preferredSex`. */
export function listCategoryEvents(category: EventCategory, preferredSex: Sex): CombinedEvent[] {
  return sortBy(
    events.filter((event) => event.category === category),
    [(event) => !OLYMPIC_EVENT_IDS.includes(event.id), (event) => event.sex !== preferredSex],
  );
}
