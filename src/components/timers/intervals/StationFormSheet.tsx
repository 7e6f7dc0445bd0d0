import * as v from 'valibot';
import { DEFAULT_STATION, MAX_STATION_COUNT } from '../../../domain/timers/settings';
import type { Station } from '../../../domain/timers/types';
import { useCollectionStore } from '../../../hooks/useCollection';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useShowToast } from '../../../hooks/useShowToast';
import { t } from '../../../i18n';
import { FieldColumns } from '../../forms/FieldColumns';
import { createOptionalTextSchema, MAX_NAME_LENGTH } from '../../forms/formSchemas';
import { StepperRow } from '../../forms/StepperRow';
import { TextField } from '../../forms/TextField';
import { FormSheet } from '../../sheets/FormSheet';
import { DurationField } from '../DurationField';
import { useTimerSetting } from '../useTimerSetting';
import { formatStationName } from './describePlan';

const formSchema = v.object({
  label: createOptionalTextSchema(MAX_NAME_LENGTH),
  workS: v.number(),
  restS: v.number(),
  index: v.number(),
});

type StationFormSheetProps = {
  stations: Station[];
  /** Pass `stations.length` to add a station, which starts with the previous one's durations. */
  index: number;
};

export function StationFormSheet({ stations, index }: StationFormSheetProps) {
  const showToast = useShowToast();
  const settingsStore = useCollectionStore('timerSettings');
  const [, updateCircuit] = useTimerSetting('circuit');
  const station = stations[index];
  const otherStations = stations.filter((_station, otherIndex) => otherIndex !== index);
  const form = useSchemaForm(formSchema, {
    ...(station ?? { ...DEFAULT_STATION, ...stations.at(-1), label: '' }),
    index,
  });

  /** Reads the store when called, because a station can be added before an Undo. */
  function restoreStation(deletedStation: Station) {
    const currentStations = settingsStore.getState().value.circuit?.stations ?? [];
    if (currentStations.length < MAX_STATION_COUNT) {
      updateCircuit({ stations: currentStations.toSpliced(index, 0, deletedStation) });
    } else {
      showToast({ message: t('timers.circuit.limit', { max: MAX_STATION_COUNT }), isError: true });
    }
  }

  function deleteStation(deletedStation: Station): boolean {
    showToast({
      message: t('timers.deleted', { name: formatStationName(deletedStation, index) }),
      onUndo: () => restoreStation(deletedStation),
    });
    return updateCircuit({ stations: otherStations });
  }

  return (
    <FormSheet
      title={t(station ? 'timers.circuit.editStation' : 'timers.circuit.newStation')}
      form={form}
      onSubmit={({ index: nextIndex, ...nextStation }) =>
        updateCircuit({ stations: otherStations.toSpliced(nextIndex, 0, nextStation) })
      }
      onDelete={station && (() => deleteStation(station))}
    >
      <TextField
        testID="station-label"
        label={t('timers.circuit.exercise')}
        placeholder={t('timers.circuit.exercisePlaceholder')}
        isOptional
        {...form.bindField('label')}
      />
      <FieldColumns>
        <DurationField
          testID="station-work"
          label={t('timers.run.steps.work')}
          {...form.bindField('workS')}
        />
        <DurationField
          testID="station-rest"
          label={t('timers.run.steps.rest')}
          min={0}
          {...form.bindField('restS')}
        />
      </FieldColumns>
      {otherStations.length > 0 && (
        <StepperRow
          title={t('timers.circuit.position')}
          min={0}
          max={otherStations.length}
          formatValue={(value) => String(value + 1)}
          {...form.bindField('index')}
        />
      )}
    </FormSheet>
  );
}
