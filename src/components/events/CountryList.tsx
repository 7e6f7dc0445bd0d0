import compact from 'lodash/compact';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import { memo } from 'react';
import { findCountry, type Country } from '../../data/countries';
import { searchCountries } from '../../data/searchCountries';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { EmptyState } from '../common/EmptyState';
import { VirtualList } from '../common/VirtualList';
import { RadioRow } from '../forms/RadioRow';
import { CountryBadge } from './CountryBadge';

type CountryListProps = {
  query: string;
  selectedCountry: Country | null;
  onSelect: (country: Country) => void;
  onClear: () => void;
};

/** With an empty `query`, the selected country and the device's region come first. */
export const CountryList = memo(function CountryList({
  query,
  selectedCountry,
  onSelect,
  onClear,
}: CountryListProps) {
  const { locale } = useServices();
  const suggestions =
    query === '' ? uniq(compact([selectedCountry, findCountry(locale.getRegionCode())])) : [];

  const sections = [
    { key: 'suggested', title: t('events.national.suggested'), data: suggestions },
    {
      key: 'other',
      title: suggestions.length > 0 ? t('events.national.otherCountries') : undefined,
      data: difference(searchCountries(query), suggestions),
    },
  ];

  return (
    <VirtualList
      sections={sections}
      renderRow={(country) => (
        <RadioRow
          testID={`country-${country.id}`}
          leading={<CountryBadge code={country.id} />}
          title={country.name}
          subtitle={t('events.national.formatCount', { count: country.nationalEvents.length })}
          isSelected={country === selectedCountry}
          onPress={() => onSelect(country)}
        />
      )}
      emptyState={
        <EmptyState
          icon="earth"
          title={t('events.national.noMatch.title')}
          message={t('events.national.noMatch.message')}
          action={{ label: t('events.noMatch.action'), onPress: onClear }}
        />
      }
    />
  );
});
