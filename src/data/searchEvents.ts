import deburr from 'lodash/deburr';
import type { CombinedEvent } from '../domain/events/types';
import { events } from './events';

function normalizeText(text: string): string {
  return deburr(text).toLowerCase();
}

/** Returns the events whose name or age group contains every word of `query`. */
export function searchEvents(query: string): CombinedEvent[] {
  const words = normalizeText(query).split(/\s+/);
  return events.filter((event) => {
    const searchText = normalizeText(`${event.name} ${event.ageGroup} ${event.venue}`);
    return event.category !== 'national' && words.every((word) => searchText.includes(word));
  });
}
