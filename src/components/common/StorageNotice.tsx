import minBy from 'lodash/minBy';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';
import { getAffectedNames } from '../../stores/createStorageErrorStore';
import { spacing } from '../../theme/tokens';
import { formatPartNames } from '../backup/formatPartNames';
import { Inset } from './Layout';
import { Notice } from './Notice';

const ERRORS_BY_PRIORITY = ['too-large', 'write-failed', 'read-failed', 'newer-version', 'corrupt'];

const Container = styled(Inset)`
  padding-top: ${spacing.xs}px;
  padding-bottom: ${spacing.sm}px;
`;

/** Displays the most urgent storage error. Only the notice of a corrupt value can be dismissed. */
export function StorageNotice() {
  const { storageErrors, synchronizeStorage, dismissCorruptErrors } = useStores();
  const { errors } = useStore(storageErrors);

  const error = minBy(errors, (candidate) => ERRORS_BY_PRIORITY.indexOf(candidate.error))?.error;
  if (!error) return null;

  const names = formatPartNames(getAffectedNames(errors, error));
  const action =
    error === 'corrupt'
      ? { label: t('storage.dismiss'), onPress: dismissCorruptErrors }
      : { label: t('common.retry'), onPress: () => void synchronizeStorage() };

  return (
    <Container>
      <Notice
        testID="storage-notice"
        severity="error"
        message={t(`storage.errors.${error}`, { names })}
        action={action}
      />
    </Container>
  );
}
