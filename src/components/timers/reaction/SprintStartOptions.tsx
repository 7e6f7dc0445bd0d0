import { formatDuration } from '../../../domain/timers/duration';
import type { SprintStartSettings } from '../../../domain/timers/types';
import { t } from '../../../i18n';
import { Chip } from '../../common/Chip';
import { FontScaleLimit } from '../../common/FontScaleLimit';
import { Fill, Row } from '../../common/Layout';
import { ListCard } from '../../common/ListCard';
import { SegmentedControl } from '../../common/SegmentedControl';
import { StepperRow } from '../../forms/StepperRow';

const PREPARATION_RANGE_S = { min: 10, max: 90, step: 5 };

type OptionProps = {
  settings: SprintStartSettings;
  onChange: (changes: Partial<SprintStartSettings>) => void;
};

export function StartModeRow({ settings: { isHandsFree, isFlashOn }, onChange }: OptionProps) {
  return (
    <Row $gap="sm">
      <Fill>
        <SegmentedControl
          label={t('timers.sprintStart.mode')}
          options={[
            { value: 'tap', label: t('timers.sprintStart.tap') },
            { value: 'handsFree', label: t('timers.sprintStart.handsFree') },
          ]}
          value={isHandsFree ? 'handsFree' : 'tap'}
          onChange={(mode) => onChange({ isHandsFree: mode === 'handsFree' })}
        />
      </Fill>
      <Chip
        role="switch"
        label={t(isFlashOn ? 'timers.sprintStart.flashOn' : 'timers.sprintStart.flashOff')}
        aria-label={t('timers.sprintStart.flash')}
        isSelected={isFlashOn}
        onPress={() => onChange({ isFlashOn: !isFlashOn })}
      />
    </Row>
  );
}

export function PreparationCard({ settings, onChange }: OptionProps) {
  return (
    <FontScaleLimit>
      <ListCard>
        <StepperRow
          {...PREPARATION_RANGE_S}
          title={t('timers.sprintStart.preparation')}
          value={settings.preparationS}
          formatValue={formatDuration}
          onChange={(preparationS) => onChange({ preparationS })}
        />
      </ListCard>
    </FontScaleLimit>
  );
}
