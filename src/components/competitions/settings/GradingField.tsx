import { useState } from 'react';
import type { CombinedEvent } from '../../../domain/events/types';
import { useProfile } from '../../../hooks/useProfile';
import { t } from '../../../i18n';
import { Stack } from '../../common/Layout';
import { ListCard } from '../../common/ListCard';
import { Notice } from '../../common/Notice';
import { SwitchRow } from '../../forms/SwitchRow';
import { EditionList } from '../../grading/EditionList';

type GradingFieldProps = {
  event: CombinedEvent;
  ages: number[];
  /** The edition id, or null if grading is off. */
  value: string | null;
  error?: string;
  onChange: (editionId: string | null) => void;
};

export function GradingField({ event, ages, value, error, onChange }: GradingFieldProps) {
  const defaultEditionId = useProfile((profile) => profile.defaultEditionId);
  const [initialEditionId] = useState(value ?? defaultEditionId);

  return (
    <Stack $gap="sm">
      <ListCard>
        <SwitchRow
          testID="competition-grading"
          title={t('grading.title')}
          subtitle={t('competitions.form.gradingHint')}
          value={value !== null}
          onChange={(isOn) => onChange(isOn ? initialEditionId : null)}
        />
      </ListCard>
      {error ? <Notice severity="error" message={error} /> : null}
      {value !== null && <EditionList value={value} onChange={onChange} usage={{ event, ages }} />}
    </Stack>
  );
}
