import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { getEventDisciplines } from '../../../data/events';
import type { CombinedEvent, DisciplineId } from '../../../domain/events/types';
import { spacing } from '../../../theme/tokens';
import { Chip } from '../../common/Chip';
import { Row } from '../../common/Layout';
import { Field } from '../../forms/Field';

type HandTimingFieldProps = {
  event: CombinedEvent;
  value: DisciplineId[];
  onChange: (disciplineIds: DisciplineId[]) => void;
};

const Chips = styled(Row)`
  flex-wrap: wrap;
  column-gap: ${spacing.sm}px;
`;

/** One switch per race; renders nothing if `event` has no race. */
export function HandTimingField({ event, value, onChange }: HandTimingFieldProps) {
  const { t } = useTranslation();
  const races = getEventDisciplines(event).filter(({ kind }) => kind === 'track');
  if (races.length === 0) return null;

  return (
    <Field label={t('competitions.form.handTiming')} hint={t('competitions.form.handTimingHint')}>
      <Chips>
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
      </Chips>
    </Field>
  );
}
