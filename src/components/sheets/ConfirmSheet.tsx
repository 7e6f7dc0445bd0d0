import { useCloseSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Sheet } from './Sheet';

type ConfirmSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
}: ConfirmSheetProps) {
  const closeSheet = useCloseSheet();

  function handleConfirm() {
    closeSheet();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button
            testID="confirm-accept"
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={handleConfirm}
          />
          <Button
            testID="confirm-cancel"
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={closeSheet}
          />
        </>
      }
    >
      <Text color="muted">{message}</Text>
    </Sheet>
  );
}
