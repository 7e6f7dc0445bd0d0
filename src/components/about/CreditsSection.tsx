import { useNavigation } from '@react-navigation/native';
import licenses from '../../data/json/licenses.json';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { IconBadge } from '../common/Badge';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { LicenseSheet } from './LicenseSheet';

const ASSETS = [
  { id: 'voice', icon: 'volume-high', color: 'sprints' },
  { id: 'font', icon: 'text', color: 'jumps' },
  { id: 'icons', icon: 'shapes', color: 'throws' },
] as const;

export function CreditsSection() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();

  return (
    <Section title={t('backup.about.credits.title')}>
      <ListCard>
        {ASSETS.map(({ id, icon, color }) => {
          const labels = {
            title: t(`backup.about.credits.${id}.title`),
            subtitle: t(`backup.about.credits.${id}.message`),
          };
          return (
            <ListRow
              key={id}
              {...labels}
              testID={`license-${id}`}
              leading={<IconBadge icon={icon} color={color} />}
              onPress={() => openSheet(<LicenseSheet {...labels} text={licenses.assets[id]} />)}
            />
          );
        })}
        <ListRow
          testID="libraries"
          leading={<IconBadge icon="code-slash" color="distance" />}
          title={t('backup.about.credits.libraries')}
          subtitle={t('backup.about.credits.libraryCount', { count: licenses.libraries.length })}
          onPress={() => navigation.navigate('Libraries')}
        />
      </ListCard>
    </Section>
  );
}
