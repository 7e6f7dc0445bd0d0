import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';
import { getAffectedNames } from '../../stores/createStorageErrorStore';
import { Notice } from '../common/Notice';
import { formatPartNames } from './formatPartNames';

const INCOMPLETE_EXPORT_ERRORS = ['read-failed', 'newer-version', 'too-large'] as const;

/** Names the collections that an export made now could not restore in full. */
export function ExportWarnings() {
  const { errors } = useStore(useStores().storageErrors);

  return INCOMPLETE_EXPORT_ERRORS.map((error) => {
    const names = getAffectedNames(errors, error);
    if (names.length === 0) return null;
    const message = t(`backup.export.warnings.${error}`, { names: formatPartNames(names) });
    return <Notice key={error} testID="export-warning" severity="error" message={message} />;
  });
}
