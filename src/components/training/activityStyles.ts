import { SESSION_TYPES } from '../../domain/training/types';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../common/Icon';

export const ACTIVITY_TYPES = [...SESSION_TYPES, 'competition'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

type ActivityStyle = {
  icon: IconName;
  color: ColorName;
  /** The shape under a calendar day. */
  marker: IconName;
};

export const ACTIVITY_STYLES: Record<ActivityType, ActivityStyle> = {
  warmup: { icon: 'body', color: 'distance', marker: 'heart' },
  run: { icon: 'walk', color: 'sprints', marker: 'ellipse' },
  circuit: { icon: 'sync', color: 'jumps', marker: 'triangle' },
  weight: { icon: 'barbell', color: 'throws', marker: 'square' },
  competition: { icon: 'trophy', color: 'gold', marker: 'star' },
};
