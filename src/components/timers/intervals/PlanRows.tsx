import { MAX_ROUND_COUNT } from '../../../domain/timers/settings';
import { t } from '../../../i18n';
import { IconBadge } from '../../common/Badge';
import { ListRow } from '../../common/ListRow';
import { StepperRow } from '../../forms/StepperRow';

export function AddRow(props: { title: string; onPress: () => void; testID: string }) {
  return (
    <ListRow
      {...props}
      titleColor="accentText"
      leading={<IconBadge icon="add" />}
      trailing={null}
    />
  );
}

export function RoundCountRow(props: { value: number; onChange: (roundCount: number) => void }) {
  return <StepperRow {...props} title={t('timers.plan.rounds')} min={1} max={MAX_ROUND_COUNT} />;
}
