import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { ExportSheet } from './ExportSheet';

export function ExportFirstButton({ disabled }: { disabled: boolean }) {
  const openSheet = useOpenSheet();
  return (
    <Button
      testID="export-first"
      variant="secondary"
      icon="share-outline"
      label={t('backup.export.first')}
      disabled={disabled}
      onPress={() => openSheet(<ExportSheet />)}
    />
  );
}
