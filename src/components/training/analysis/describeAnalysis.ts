import round from 'lodash/round';
import type { RunAnalysis } from '../../../domain/training/analyzeRun';

const FASTEST = { name: 'fastest', color: 'positive' } as const;
const SLOWEST = { name: 'slowest', color: 'negative' } as const;

/** Returns `fadePercent` to one decimal, as "+3.8%", and the trend of that rounded value. */
export function describeFade(fadePercent: number) {
  const magnitude = round(Math.abs(fadePercent), 1);
  const text = `${magnitude.toFixed(1)}%`;
  if (magnitude === 0) return { text, trend: 'even', color: 'text' } as const;
  return fadePercent > 0
    ? ({ text: `+${text}`, trend: 'slower', color: 'accentText' } as const)
    : ({ text: `−${text}`, trend: 'faster', color: 'positive' } as const);
}

/** Returns whether split `index` is the fastest or slowest. None is while all paces are equal. */
export function findExtreme({ fastestIndex, slowestIndex }: RunAnalysis, index: number) {
  if (fastestIndex === slowestIndex) return undefined;
  if (index === fastestIndex) return FASTEST;
  return index === slowestIndex ? SLOWEST : undefined;
}
