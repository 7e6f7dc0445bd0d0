import { MAX_ITEM_COUNT } from '../../../domain/training/limits';
import { swapWithNext } from '../../../domain/training/sessions';
import type { SessionItem, SessionType } from '../../../domain/training/types';
import { useProfile } from '../../../hooks/useProfile';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { Button } from '../../common/Button';
import { Fill, Row } from '../../common/Layout';
import { ListCard } from '../../common/ListCard';
import { Notice } from '../../common/Notice';
import { RowIconButton } from '../../common/RowIconButton';
import { Field } from '../../forms/Field';
import { describeItem } from '../formatSession';
import { ItemRow } from '../sessions/ItemRow';
import { createItem } from './itemForm';
import { ItemFormSheet } from './ItemFormSheet';

type ItemListFieldProps = {
  type: SessionType;
  value: SessionItem[];
  error?: string;
  onChange: (items: SessionItem[]) => void;
};

/** A form field that adds, edits, reorders and deletes the items of a session. */
export function ItemListField({ type, value: items, error, onChange }: ItemListFieldProps) {
  const openSheet = useOpenSheet();
  const units = useProfile((profile) => profile.units);

  /** Returns true, which closes the item's sheet. */
  function submitItems(nextItems: SessionItem[]): boolean {
    onChange(nextItems);
    return true;
  }

  function openItemForm(item: SessionItem, index: number) {
    const isNew = index === items.length;
    openSheet(
      <ItemFormSheet
        title={t(`training.editor.${type}.${isNew ? 'addItem' : 'editItem'}`)}
        type={type}
        item={item}
        onSubmit={(editedItem) => submitItems(items.toSpliced(index, 1, editedItem))}
        onDelete={isNew ? undefined : () => submitItems(items.toSpliced(index, 1))}
      />,
    );
  }

  function renderItem(item: SessionItem, index: number) {
    const name = describeItem(item, type, units).title;
    return (
      <Row key={index}>
        <Fill>
          <ItemRow
            type={type}
            item={item}
            index={index}
            onPress={() => openItemForm(item, index)}
          />
        </Fill>
        <RowIconButton
          isLast={false}
          icon="arrow-up"
          size={20}
          color="muted"
          label={t('training.editor.moveUp', { name })}
          disabled={index === 0}
          onPress={() => onChange(swapWithNext(items, index - 1))}
        />
        <RowIconButton
          icon="arrow-down"
          size={20}
          color="muted"
          label={t('training.editor.moveDown', { name })}
          disabled={index === items.length - 1}
          onPress={() => onChange(swapWithNext(items, index))}
        />
      </Row>
    );
  }

  return (
    <Field label={t(`training.editor.${type}.items`)} error={error}>
      {items.length > 0 && <ListCard>{items.map(renderItem)}</ListCard>}
      {items.length < MAX_ITEM_COUNT ? (
        <Button
          testID="item-add"
          variant="secondary"
          icon="add"
          label={t(`training.editor.${type}.addItem`)}
          onPress={() => openItemForm(createItem(type, items.at(-1)), items.length)}
        />
      ) : (
        <Notice message={t('training.editor.itemLimit', { maxCount: MAX_ITEM_COUNT })} />
      )}
    </Field>
  );
}
