import styled from 'styled-components/native';
import { setBound, type NumberRange, type RunRanges } from '../../../domain/training/generateRun';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { Button } from '../../common/Button';
import { FontScaleLimit } from '../../common/FontScaleLimit';
import { Row } from '../../common/Layout';
import { ListRow } from '../../common/ListRow';
import { Text } from '../../common/Text';
import { NumberSheet } from '../../keypad/NumberSheet';

const INPUT_LIMITS: RunRanges = {
  totalDistanceM: { min: 60, max: 20_000 },
  repCount: { min: 1, max: 30 },
  repDistanceM: { min: 30, max: 2000 },
};

type RangeRowProps = {
  name: keyof RunRanges;
  ranges: RunRanges;
  onChange: (ranges: RunRanges) => void;
};

const BoundButton = styled(Button)`
  min-width: 68px;
`;

/** Edits the bounds of `ranges[name]`. */
export function RangeRow({ name, ranges, onChange }: RangeRowProps) {
  const openSheet = useOpenSheet();
  const range = ranges[name];
  const title = t(`training.generator.ranges.${name}`);
  const unit = t(`training.generator.units.${name}`);

  function renderBound(bound: keyof NumberRange) {
    const boundTitle = t(`training.generator.bounds.${bound}`, { title });
    const numberSheet = (
      <NumberSheet
        title={boundTitle}
        unit={unit}
        initialValue={range[bound]}
        {...INPUT_LIMITS[name]}
        onSubmit={(value) => onChange({ ...ranges, [name]: setBound(range, bound, value) })}
      />
    );
    return (
      <BoundButton
        testID={`${name}-${bound}`}
        variant="secondary"
        isCompact
        label={String(range[bound])}
        aria-label={`${boundTitle} ${range[bound]}`}
        onPress={() => openSheet(numberSheet)}
      />
    );
  }

  return (
    <ListRow
      title={title}
      subtitle={unit}
      trailing={
        <FontScaleLimit>
          <Row $gap="xs">
            {renderBound('min')}
            <Text color="muted" aria-hidden>
              –
            </Text>
            {renderBound('max')}
          </Row>
        </FontScaleLimit>
      }
    />
  );
}
