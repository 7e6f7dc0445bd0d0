import pickBy from 'lodash/pickBy';
import * as v from 'valibot';
import type { UnitSystem } from '../../../domain/profile';
import {
  MAX_DISTANCE_M,
  MAX_LOAD_KG,
  MAX_REP_COUNT,
  MAX_SET_COUNT,
} from '../../../domain/training/limits';
import { fromKilograms, toKilograms } from '../../../domain/training/loads';
import { RECOVERY_TYPES, type SessionItem, type SessionType } from '../../../domain/training/types';
import { t } from '../../../i18n';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_NAME_LENGTH,
} from '../../forms/formSchemas';

export type ItemFieldName = keyof SessionItem;

type ItemForm = {
  /** The visible fields; those of one row are side by side. */
  rows: ItemFieldName[][];
  requiredFields: ItemFieldName[];
  defaults: Partial<SessionItem>;
};

export const ITEM_FORMS: Record<SessionType, ItemForm> = {
  warmup: {
    rows: [['label'], ['reps', 'distanceM'], ['workS']],
    requiredFields: ['label'],
    defaults: {},
  },
  run: {
    rows: [['reps', 'distanceM'], ['recoveryType'], ['restS'], ['label']],
    requiredFields: ['reps', 'distanceM'],
    defaults: { reps: 1, recoveryType: 'walk' },
  },
  circuit: {
    rows: [['label'], ['workS', 'restS']],
    requiredFields: ['label', 'workS'],
    defaults: { workS: 30, restS: 15 },
  },
  weight: {
    rows: [['label'], ['sets', 'reps'], ['loadKg', 'restS']],
    requiredFields: ['label', 'sets', 'reps'],
    defaults: { sets: 3 },
  },
};

/** A new station takes the times of `previousItem`, because a circuit's stations mostly share them. */
export function createItem(type: SessionType, previousItem: SessionItem | undefined): SessionItem {
  const template = type === 'circuit' && previousItem ? previousItem : ITEM_FORMS[type].defaults;
  return { ...template, label: '' };
}

/** The text of the `loadKg` field is in `units`. */
export function toFormValues(item: SessionItem, units: UnitSystem) {
  return {
    label: item.label,
    sets: String(item.sets ?? ''),
    reps: String(item.reps ?? ''),
    distanceM: String(item.distanceM ?? ''),
    loadKg: item.loadKg ? String(fromKilograms(item.loadKg, units)) : '',
    workS: item.workS ?? null,
    restS: item.restS ?? null,
    recoveryType: item.recoveryType,
  };
}

/** Parses the values of the form that edits `initialItem`. Blank and zero fields are omitted. */
export function createItemSchema(type: SessionType, initialItem: SessionItem, units: UnitSystem) {
  const maxLoad = Math.floor(fromKilograms(MAX_LOAD_KG, units));

  function createTextSchema(name: ItemFieldName): v.GenericSchema<string> {
    return ITEM_FORMS[type].requiredFields.includes(name)
      ? createRequiredTextSchema(MAX_NAME_LENGTH)
      : createOptionalTextSchema(MAX_NAME_LENGTH);
  }

  function createIntegerSchema(name: ItemFieldName, max: number) {
    return v.pipe(
      createTextSchema(name),
      v.check(
        (text) => /^(0*[1-9]\d*)?$/.test(text) && Number(text) <= max,
        t('training.fields.integerError', { max }),
      ),
      v.transform(Number),
    );
  }

  /** An unchanged load keeps its stored value, which may have been typed in the other unit. */
  function convertLoad(load: number): number {
    const { loadKg } = initialItem;
    return loadKg && load === fromKilograms(loadKg, units) ? loadKg : toKilograms(load, units);
  }

  return v.pipe(
    v.object({
      label: createTextSchema('label'),
      sets: createIntegerSchema('sets', MAX_SET_COUNT),
      reps: createIntegerSchema('reps', MAX_REP_COUNT),
      distanceM: createIntegerSchema('distanceM', MAX_DISTANCE_M),
      loadKg: v.pipe(
        createTextSchema('loadKg'),
        v.transform((text) => text.replace(',', '.')),
        v.check(
          (text) => /^\d*(\.\d{0,2})?$/.test(text) && Number(text) <= maxLoad,
          t('training.fields.loadError', { max: maxLoad }),
        ),
        v.transform((text) => convertLoad(Number(text))),
      ),
      workS: v.nullable(v.number()),
      restS: v.nullable(v.number()),
      recoveryType: v.optional(v.picklist(RECOVERY_TYPES)),
    }),
    v.transform(({ label, ...fields }): SessionItem => ({ label, ...pickBy(fields) })),
  );
}
