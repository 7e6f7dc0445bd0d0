import { IconBadge } from '../common/Badge';
import { ACTIVITY_STYLES, type ActivityType } from './activityStyles';

export function ActivityBadge({ type }: { type: ActivityType }) {
  const { icon, color } = ACTIVITY_STYLES[type];
  return <IconBadge icon={icon} color={color} />;
}
