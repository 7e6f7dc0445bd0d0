import xor from 'lodash/xor';
import { getEventDisciplines } from '../../../data/events';
import type { CombinedEvent, DisciplineId } from '../../../domain/events/types';
import { t } from '../../../i18n';
import { Chip } from '../../common/Chip';
import { ChipGrid } from '../../common/ChipGrid';
import { Field } from '../../forms/Field';

type HandTimingFieldProps = {
  event: CombinedEvent;
  value: DisciplineId[];
  onChange: (disciplineIds: DisciplineId[]) => void;
};

/** One switch per race; renders nothing if `event` has no race. */
export function HandTimingField({ event, value, onChange }: HandTimingFieldProps) {
  const races = getEventDisciplines(event).filter(({ kind }) => kind === 'track');
  if (races.length === 0) return null;

  return (
    <Field label={t('competitions.form.handTiming')} hint={t('competitions.form.handTimingHint')}>
      <ChipGrid>
        {races.map(({ id, name }) => (
          <Chip
            key={id}
            testID={`hand-time-${id}`}
            role="switch"
            label={name}
            isSelected={value.includes(id)}
            onPress={() => onChange(xor(value, [id]))}
          />
        ))}
      </ChipGrid>
    </Field>
  );
}
