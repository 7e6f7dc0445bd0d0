import type { SessionItem, SessionType } from '../../../domain/training/types';
import { useProfile } from '../../../hooks/useProfile';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import { Fill, Row } from '../../common/Layout';
import { TextField } from '../../forms/TextField';
import { FormSheet } from '../../sheets/FormSheet';
import { DurationField } from '../../timers/DurationField';
import { RecoveryTypeField } from '../RecoveryTypeField';
import { createItemSchema, ITEM_FORMS, toFormValues, type ItemFieldName } from './itemForm';

type ItemFormSheetProps = {
  title: string;
  type: SessionType;
  item: SessionItem;
  onSubmit: (item: SessionItem) => boolean;
  onDelete?: () => boolean;
};

export function ItemFormSheet({ type, item, ...sheetProps }: ItemFormSheetProps) {
  const units = useProfile((profile) => profile.units);
  const form = useSchemaForm(createItemSchema(type, item, units), toFormValues(item, units));
  const { rows, requiredFields } = ITEM_FORMS[type];

  function renderField(name: ItemFieldName) {
    const fieldProps = { testID: `field-${name}`, isOptional: !requiredFields.includes(name) };
    switch (name) {
      case 'label':
        return (
          <TextField
            label={t(`training.editor.${type}.label`)}
            placeholder={t(`training.editor.${type}.labelPlaceholder`)}
            {...fieldProps}
            {...form.bindField(name)}
          />
        );
      case 'workS':
      case 'restS':
        return (
          <DurationField
            label={t(`training.fields.${name}`, { context: type })}
            placeholder={t('training.fields.none')}
            min={fieldProps.isOptional ? 0 : 1}
            onClear={fieldProps.isOptional ? () => form.bindField(name).onChange(null) : undefined}
            {...fieldProps}
            {...form.bindField(name)}
          />
        );
      case 'recoveryType':
        return <RecoveryTypeField {...form.bindField(name)} />;
      default:
        return (
          <TextField
            label={t(`training.fields.${name}`, { unit: t(`training.loadUnits.${units}`) })}
            inputMode={name === 'loadKg' ? 'decimal' : 'numeric'}
            selectTextOnFocus
            {...fieldProps}
            {...form.bindField(name)}
          />
        );
    }
  }

  return (
    <FormSheet form={form} submitLabel={t('common.done')} {...sheetProps}>
      {rows.map((names) => (
        <Row key={names.join()} $gap="md" $align="flex-start">
          {names.map((name) => (
            <Fill key={name}>{renderField(name)}</Fill>
          ))}
        </Row>
      ))}
    </FormSheet>
  );
}
