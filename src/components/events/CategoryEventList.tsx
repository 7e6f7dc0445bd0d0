import { memo, useCallback } from 'react';
import { listCategoryEvents } from '../../data/eventCategories';
import { getEvent } from '../../data/events';
import type { CombinedEvent, EventCategory } from '../../domain/events/types';
import { useCollectionWhileFocused } from '../../hooks/useCollectionWhileFocused';
import { useProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { VirtualList } from '../common/VirtualList';
import { EventRow } from './EventRow';
import { RecentEventRow } from './RecentEventRow';

const VENUES = ['outdoor', 'indoor'] as const;

type CategoryEventListProps = {
  category: EventCategory;
  onSelect: (event: CombinedEvent) => void;
};

/** The events of `category` by venue. The initial category also lists the recent events. */
export const CategoryEventList = memo(function CategoryEventList({
  category,
  onSelect,
}: CategoryEventListProps) {
  const sex = useProfile((profile) => profile.sex);
  const recentEventIds = useCollectionWhileFocused('recentEventIds');
  const events = listCategoryEvents(category, sex);

  const sections = [
    {
      key: 'recent',
      title: t('events.recent'),
      data: category === 'intl' ? recentEventIds.map(getEvent) : [],
    },
    ...VENUES.map((venue) => ({
      key: venue,
      title: t(`events.venues.${venue}`),
      data: events.filter((event) => event.venue === venue),
    })),
  ];

  const renderRow = useCallback(
    (event: CombinedEvent, sectionKey: string) =>
      sectionKey === 'recent' ? (
        <RecentEventRow event={event} onSelect={onSelect} />
      ) : (
        <EventRow event={event} onSelect={onSelect} />
      ),
    [onSelect],
  );

  return <VirtualList sections={sections} renderRow={renderRow} />;
});
