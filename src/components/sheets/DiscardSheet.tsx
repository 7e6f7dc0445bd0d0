import { t } from '../../i18n';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before unsaved form input is discarded. */
export function DiscardSheet({ onDiscard }: { onDiscard: () => void }) {
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
    />
  );
}
