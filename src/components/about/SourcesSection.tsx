import { t } from '../../i18n';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';

const SOURCE_IDS = ['scoring', 'ageFactors', 'rules', 'national'] as const;

export function SourcesSection() {
  return (
    <Section title={t('backup.about.sources.title')}>
      <ListCard>
        {SOURCE_IDS.map((id) => (
          <ListRow
            key={id}
            title={t(`backup.about.sources.${id}.title`)}
            subtitle={t(`backup.about.sources.${id}.message`)}
            subtitleLineCount={0}
          />
        ))}
      </ListCard>
      <Notice message={t('backup.about.sources.disclaimer')} />
    </Section>
  );
}
