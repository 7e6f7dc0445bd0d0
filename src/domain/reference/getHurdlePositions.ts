import times from 'lodash/times';
import type { HurdleSpecification } from '../events/equipment';

/** Returns each hurdle's distance from the start line, in metres. */
export function getHurdlePositions(race: HurdleSpecification): number[] {
  return times(race.hurdleCount, (index) => race.startOffsetM + index * race.hurdleSpacingM);
}
