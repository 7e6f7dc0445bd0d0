import { t } from '../../i18n';
import { IconBadge } from '../common/Badge';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

const STATEMENTS = [
  { id: 'collection', icon: 'eye-off' },
  { id: 'storage', icon: 'phone-portrait' },
  { id: 'sharing', icon: 'lock-closed' },
] as const;

export function PrivacySection() {
  return (
    <Section title={t('backup.about.privacy.title')}>
      <ListCard>
        {STATEMENTS.map(({ id, icon }) => (
          <ListRow
            key={id}
            leading={<IconBadge icon={icon} color="positive" />}
            title={t(`backup.about.privacy.${id}.title`)}
            subtitle={t(`backup.about.privacy.${id}.message`)}
            subtitleLineCount={0}
          />
        ))}
      </ListCard>
    </Section>
  );
}
