import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { events, getEvent } from '../../data/events';
import { searchEvents } from '../../data/searchEvents';
import type { CombinedEvent, EventCategory } from '../../domain/events/types';
import { useCollection } from '../../hooks/useCollection';
import { useProfile } from '../../hooks/useProfile';
import { ChipGroup } from '../common/ChipGroup';
import { EmptyState } from '../common/EmptyState';
import { Fill, Inset } from '../common/Layout';
import { VirtualList } from '../common/VirtualList';
import { SearchField } from '../forms/SearchField';
import { EventRow } from './EventRow';
import { RecentEventRow } from './RecentEventRow';

const CATEGORIES = ['intl', 'masters', 'other'] as const;
const VENUES = ['outdoor', 'indoor'] as const;

/** Searchable events by category, with recent events and the profile's sex first. */
export function EventList({ onSelect }: { onSelect: (event: CombinedEvent) => void }) {
  const { t } = useTranslation();
  const sex = useProfile((profile) => profile.sex);
  const recentEventIds = useCollection('recentEventIds');
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<EventCategory>('intl');
  const isSearching = query.trim() !== '';

  const listedEvents = sortBy(
    isSearching ? searchEvents(query) : events.filter((event) => event.category === category),
    (event) => event.sex !== sex,
  );
  const sections = [
    {
      key: 'recent',
      title: t('events.recent'),
      data: isSearching ? [] : recentEventIds.map(getEvent),
    },
    ...VENUES.map((venue) => ({
      key: venue,
      title: t(`events.venues.${venue}`),
      data: listedEvents.filter((event) => event.venue === venue),
    })),
  ];

  return (
    <Fill $gap="sm">
      <Inset $gap="sm">
        <SearchField
          testID="event-search"
          placeholder={t('events.searchPlaceholder')}
          value={query}
          onChange={setQuery}
        />
        {!isSearching && (
          <ChipGroup
            label={t('events.title')}
            options={CATEGORIES.map((value) => ({ value, label: t(`events.categories.${value}`) }))}
            value={category === 'national' ? null : category}
            onChange={setCategory}
          />
        )}
      </Inset>
      <VirtualList
        sections={sections}
        renderRow={(event, section) =>
          section.key === 'recent' ? (
            <RecentEventRow event={event} onPress={() => onSelect(event)} />
          ) : (
            <EventRow testID={`event-${event.id}`} event={event} onPress={() => onSelect(event)} />
          )
        }
        emptyState={
          <EmptyState
            icon="search"
            title={t('events.noMatch.title')}
            message={t('events.noMatch.message')}
            action={{ label: t('events.noMatch.action'), onPress: () => setQuery('') }}
          />
        }
      />
    </Fill>
  );
}
