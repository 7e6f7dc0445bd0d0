import type { Country } from '../../data/countries';
import { t } from '../../i18n';
import { Stack } from '../common/Layout';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { CountryBadge } from './CountryBadge';

export function CountryHeader({ country, onPress }: { country: Country; onPress: () => void }) {
  const formatCount = country.nationalEvents.length;
  return (
    <Stack $gap="sm">
      <ListCard>
        <ListRow
          testID="choose-country"
          leading={<CountryBadge code={country.id} />}
          title={country.name}
          subtitle={t('events.national.formatCount', { count: formatCount })}
          trailing={
            <Text weight="bold" color="accentText">
              {t('events.national.change')}
            </Text>
          }
          onPress={onPress}
        />
      </ListCard>
      {formatCount === 0 && (
        <Notice message={t('events.national.internationalOnly', { country: country.name })} />
      )}
    </Stack>
  );
}
