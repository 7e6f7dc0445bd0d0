import useLatestCallback from 'use-latest-callback';
import { nationalCoverage, type Country } from '../../data/countries';
import { useCloseSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { Fill, Inset } from '../common/Layout';
import { SearchField } from '../forms/SearchField';
import { Sheet } from '../sheets/Sheet';
import { CountryList } from './CountryList';
import { useSearchQuery } from './useSearchQuery';

type CountryPickerSheetProps = {
  selectedCountry: Country | null;
  onSelect: (country: Country) => void;
};

export function CountryPickerSheet({ selectedCountry, onSelect }: CountryPickerSheetProps) {
  const closeSheet = useCloseSheet();
  const { text, setText, query, clearText } = useSearchQuery();

  const selectCountry = useLatestCallback((country: Country) => {
    closeSheet();
    onSelect(country);
  });

  return (
    <Sheet
      title={t('events.national.chooseCountry')}
      subtitle={t('events.national.coverage', nationalCoverage)}
      isScrollable={false}
    >
      <Fill $gap="md">
        <Inset>
          <SearchField
            testID="country-search"
            placeholder={t('events.national.searchPlaceholder')}
            value={text}
            onChange={setText}
          />
        </Inset>
        <CountryList
          key={query}
          query={query}
          selectedCountry={selectedCountry}
          onSelect={selectCountry}
          onClear={clearText}
        />
      </Fill>
    </Sheet>
  );
}
