import type { ReactNode } from 'react';
import { useCloseSheet, useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { Fill, Row, Stack } from '../common/Layout';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

type FormSheetProps<Output> = {
  title: string;
  subtitle?: string;
  /** The result of `useSchemaForm`. */
  form: { isDirty: boolean; submitValues: (onValid: (output: Output) => void) => void };
  submitLabel?: string;
  /** Receives validated values. The sheet closes if it returns true. */
  onSubmit: (output: Output) => boolean;
  /** Adds a Delete button. The sheet closes if it returns true. */
  onDelete?: () => boolean;
  children: ReactNode;
};

/** A form with Save, which asks before it discards changes. */
export function FormSheet<Output>({
  title,
  subtitle,
  form,
  submitLabel,
  onSubmit,
  onDelete,
  children,
}: FormSheetProps<Output>) {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();

  function submitOutput(output: Output) {
    if (onSubmit(output)) closeSheet();
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onDismiss={
        form.isDirty ? () => openSheet(<DiscardSheet onDiscard={closeSheet} />) : undefined
      }
      footer={
        <Row $gap="sm">
          {onDelete && (
            <Button
              testID="form-delete"
              variant="destructive"
              label={t('common.delete')}
              onPress={() => onDelete() && closeSheet()}
            />
          )}
          <Fill>
            <Button
              testID="form-submit"
              label={submitLabel ?? t('common.save')}
              onPress={() => form.submitValues(submitOutput)}
            />
          </Fill>
        </Row>
      }
    >
      <Stack $gap="lg">{children}</Stack>
    </Sheet>
  );
}
