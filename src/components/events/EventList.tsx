import { useState } from 'react';
import { EVENT_CATEGORIES } from '../../data/eventCategories';
import type { CombinedEvent, EventCategory } from '../../domain/events/types';
import { t } from '../../i18n';
import { ChipGroup } from '../common/ChipGroup';
import { Fill, Inset } from '../common/Layout';
import { SearchField } from '../forms/SearchField';
import { CategoryEventList } from './CategoryEventList';
import { EventSearchResults } from './EventSearchResults';
import { NationalEventList } from './NationalEventList';
import { useSearchQuery } from './useSearchQuery';

/** Every event, by category or by search. */
export function EventList({ onSelect }: { onSelect: (event: CombinedEvent) => void }) {
  const [category, setCategory] = useState<EventCategory>('intl');
  const { text, setText, query, clearText } = useSearchQuery();
  const isSearching = query !== '';

  const categoryList =
    category === 'national' ? (
      <NationalEventList onSelect={onSelect} />
    ) : (
      <CategoryEventList key={category} category={category} onSelect={onSelect} />
    );

  return (
    <Fill $gap={isSearching ? 'md' : 'sm'}>
      <Inset $gap="sm">
        <SearchField
          testID="event-search"
          placeholder={t('events.searchPlaceholder')}
          value={text}
          onChange={setText}
        />
        {!isSearching && (
          <ChipGroup
            label={t('events.title')}
            options={EVENT_CATEGORIES.map((value) => ({
              value,
              label: t(`events.categories.${value}`),
              testID: `category-${value}`,
            }))}
            value={category}
            onChange={setCategory}
          />
        )}
      </Inset>
      {isSearching ? (
        <EventSearchResults key={query} query={query} onSelect={onSelect} onClear={clearText} />
      ) : (
        categoryList
      )}
    </Fill>
  );
}
