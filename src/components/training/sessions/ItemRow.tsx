import type { SessionItem, SessionType } from '../../../domain/training/types';
import { useProfile } from '../../../hooks/useProfile';
import { ListRow } from '../../common/ListRow';
import { NumberBadge } from '../../common/NumberBadge';
import { ACTIVITY_STYLES } from '../activityStyles';
import { describeItem } from '../formatSession';

type ItemRowProps = { type: SessionType; item: SessionItem; index: number; onPress?: () => void };

export function ItemRow({ type, item, index, onPress }: ItemRowProps) {
  const units = useProfile((profile) => profile.units);
  return (
    <ListRow
      testID={`item-${index}`}
      {...describeItem(item, type, units)}
      leading={<NumberBadge number={index + 1} color={ACTIVITY_STYLES[type].color} />}
      trailing={null}
      onPress={onPress}
    />
  );
}
