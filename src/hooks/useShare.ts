import { t } from '../i18n';
import type { TextFile } from '../services/Sharing';
import { useServices } from './useServices';
import { useShowToast } from './useShowToast';

/** Wraps the sharing service, and reports a failure in a toast. */
export function useShare() {
  const { sharing } = useServices();
  const showToast = useShowToast();
  const showFailure = () => showToast({ message: t('common.shareFailed'), isError: true });

  return {
    shareText: (text: string) => void sharing.shareText(text).catch(showFailure),
    shareFile: (file: TextFile) => void sharing.shareFile(file).catch(showFailure),
  };
}
