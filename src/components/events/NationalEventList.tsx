import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { memo } from 'react';
import { nationalCoverage } from '../../data/countries';
import type { CombinedEvent } from '../../domain/events/types';
import { useProfile } from '../../hooks/useProfile';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { formatEventSex } from '../../i18n/formatEventSex';
import { joinDetails } from '../../i18n/formatText';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { VirtualList } from '../common/VirtualList';
import { CountryHeader } from './CountryHeader';
import { CountryPickerSheet } from './CountryPickerSheet';
import { findDistinctLocalName, formatDisciplineList } from './describeEvent';
import { EventRow } from './EventRow';
import { useSelectedCountry } from './useSelectedCountry';

type NationalEventListProps = { onSelect: (event: CombinedEvent) => void };

/** Omits the country and the age group, which the list's headings give. */
function formatNationalSubtitle(event: CombinedEvent): string {
  const localName = findDistinctLocalName(event);
  const disciplines = formatDisciplineList(event);
  return joinDetails(
    formatEventSex(event),
    localName ? `${localName}\n${disciplines}` : disciplines,
  );
}

/** One country's own formats by age group, then the international formats contested there. */
export const NationalEventList = memo(function NationalEventList({
  onSelect,
}: NationalEventListProps) {
  const openSheet = useOpenSheet();
  const sex = useProfile((profile) => profile.sex);
  const { country, selectCountry } = useSelectedCountry();

  function openCountryPicker() {
    openSheet(<CountryPickerSheet selectedCountry={country} onSelect={selectCountry} />);
  }

  if (!country) {
    return (
      <ScrollContent>
        <EmptyState
          icon="earth"
          title={t('events.national.noCountry')}
          message={t('events.national.coverage', nationalCoverage)}
          action={{
            label: t('events.national.chooseCountry'),
            onPress: openCountryPicker,
            testID: 'choose-country',
          }}
        />
      </ScrollContent>
    );
  }

  const eventsByTitle = {
    ...groupBy(country.nationalEvents, 'ageGroup'),
    [t('events.national.international')]: country.internationalEvents,
  };
  const sections = Object.entries(eventsByTitle).map(([title, events]) => ({
    key: title,
    title,
    data: sortBy(events, (event) => event.sex !== sex),
  }));

  return (
    <VirtualList
      key={country.id}
      header={<CountryHeader country={country} onPress={openCountryPicker} />}
      sections={sections}
      renderRow={(event) => (
        <EventRow
          event={event}
          subtitle={event.category === 'national' ? formatNationalSubtitle(event) : undefined}
          onSelect={onSelect}
        />
      )}
    />
  );
});
