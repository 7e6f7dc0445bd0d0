import { useCloseSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import type { ImportError } from '../../storage/backup/ImportError';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Fill, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { Sheet } from '../sheets/Sheet';
import { formatImportError } from './formatImportError';

type ImportErrorSheetProps = {
  error: ImportError;
  fileName?: string;
  retryLabel: string;
  onRetry: () => void;
};

export function ImportErrorSheet({ error, fileName, retryLabel, onRetry }: ImportErrorSheetProps) {
  const closeSheet = useCloseSheet();
  const { title, message, location } = formatImportError(error);

  function handleRetry() {
    closeSheet();
    onRetry();
  }

  return (
    <Sheet
      title={t('backup.import.refused')}
      subtitle={fileName}
      footer={<Button testID="import-retry" label={retryLabel} onPress={handleRetry} />}
    >
      <Card testID="import-error" role="alert" accessible $tone="negative" $gap="sm">
        <Row $gap="sm">
          <Icon name="alert-circle" color="negative" />
          <Fill>
            <Text variant="heading">{title}</Text>
          </Fill>
        </Row>
        <Text>{message}</Text>
        {location ? (
          <Text variant="caption" color="muted">
            {location}
          </Text>
        ) : null}
      </Card>
      <Notice message={t('backup.import.unchanged')} />
    </Sheet>
  );
}
