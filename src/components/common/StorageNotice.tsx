import minBy from 'lodash/minBy';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { spacing } from '../../theme/tokens';
import { Inset } from './Layout';
import { Notice } from './Notice';

const ERRORS_BY_PRIORITY = ['too-large', 'write-failed', 'read-failed', 'newer-version', 'corrupt'];
const MAX_LISTED_NAME_COUNT = 3;

const Container = styled(Inset)`
  padding-bottom: ${spacing.sm}px;
`;

/** Displays the most urgent storage error. Only the notice of a corrupt value can be dismissed. */
export function StorageNotice() {
  const { t } = useTranslation();
  const { storageErrors, synchronize } = useStores();
  const { errors, isDismissed } = useStore(storageErrors);

  const error = minBy(errors, (candidate) => ERRORS_BY_PRIORITY.indexOf(candidate.error))?.error;
  if (!error || isDismissed) return null;

  const names = errors
    .filter((candidate) => candidate.error === error)
    .map(({ collectionName }) => t(`collections.${collectionName}`));
  const action =
    error === 'corrupt'
      ? {
          label: t('storage.dismiss'),
          onPress: () => storageErrors.setState({ isDismissed: true }),
        }
      : { label: t('common.retry'), onPress: () => void synchronize() };

  return (
    <Container>
      <Notice
        testID="storage-notice"
        severity="error"
        message={t(`storage.errors.${error}`, {
          names: names.length > MAX_LISTED_NAME_COUNT ? t('storage.yourData') : names.join(', '),
        })}
        action={action}
      />
    </Container>
  );
}
