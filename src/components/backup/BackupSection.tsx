import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { IconBadge } from '../common/Badge';
import { Button } from '../common/Button';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { DeleteAllSheet } from './DeleteAllSheet';
import { ExportSheet } from './ExportSheet';
import { ImportRow } from './ImportRow';
import { LastExportCard } from './LastExportCard';

export function BackupSection() {
  const openSheet = useOpenSheet();

  return (
    <Section title={t('backup.title')}>
      <LastExportCard>
        <Text variant="caption" color="muted">
          {t('backup.lastExport.hint')}
        </Text>
        <Button
          testID="export"
          icon="share-outline"
          label={t('backup.export.title')}
          onPress={() => openSheet(<ExportSheet />)}
        />
      </LastExportCard>
      <ListCard>
        <ImportRow />
        <ListRow
          testID="delete-all"
          leading={<IconBadge icon="trash" color="negative" />}
          title={t('backup.delete.title')}
          titleColor="negative"
          subtitle={t('backup.delete.subtitle')}
          onPress={() => openSheet(<DeleteAllSheet />)}
        />
      </ListCard>
    </Section>
  );
}
