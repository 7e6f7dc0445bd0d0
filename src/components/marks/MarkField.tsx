import type { Discipline } from '../../domain/events/types';
import { formatMark } from '../../domain/marks/formatMark';
import { findImperialText } from '../../domain/marks/imperial';
import type { MeasuredEntry } from '../../domain/marks/types';
import { scoreMark, type ScoringParameters } from '../../domain/scoring/scoreMark';
import { useProfile } from '../../hooks/useProfile';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { formatRangeWarning } from '../../i18n/formatRangeWarning';
import { joinDetails } from '../../i18n/formatText';
import type { FieldProps } from '../forms/Field';
import { PickerField } from '../forms/PickerField';
import { MarkSheet } from './MarkSheet';

type MarkFieldProps = FieldProps & {
  discipline: Discipline;
  /** Adds the mark's points. */
  parameters?: ScoringParameters;
  isHandTimed?: boolean;
  value: MeasuredEntry | null;
  onChange: (entry: MeasuredEntry) => void;
  testID?: string;
};

/** A form field whose mark is entered with the calculator's keypad. */
export function MarkField({
  discipline,
  parameters,
  isHandTimed,
  value,
  onChange,
  ...fieldProps
}: MarkFieldProps) {
  const openSheet = useOpenSheet();
  const units = useProfile((profile) => profile.units);

  const valueText =
    value &&
    joinDetails(
      formatMark(value.mark, discipline.kind, isHandTimed),
      findImperialText(value, discipline, units),
      parameters && t('marks.points', { count: scoreMark(value.mark, parameters, isHandTimed) }),
    );

  return (
    <PickerField
      {...fieldProps}
      hint={(value && formatRangeWarning(value.mark, discipline)) ?? fieldProps.hint}
      icon="keypad-outline"
      placeholder={t('marks.enterMark')}
      valueText={valueText}
      onPress={() =>
        openSheet(
          <MarkSheet
            title={discipline.name}
            discipline={discipline}
            parameters={parameters}
            isHandTimed={isHandTimed}
            initialEntry={value ?? undefined}
            onSubmit={onChange}
          />,
        )
      }
    />
  );
}
