import { TRIAL_COUNT, type Trial } from '../../../domain/timers/reactionTrainer';
import { t } from '../../../i18n';
import type { PadContent } from './TouchPad';

const PAD_STYLES = {
  idle: { tone: 'plain', icon: 'flash' },
  waiting: { tone: 'plain', icon: 'eye' },
  early: { tone: 'negative', icon: 'alert-circle' },
  paused: { tone: 'plain', icon: 'pause-circle' },
} as const;

function getContent(name: keyof typeof PAD_STYLES): PadContent {
  return {
    ...PAD_STYLES[name],
    title: t(`timers.reaction.pad.${name}.title`),
    message: t(`timers.reaction.pad.${name}.message`, { trialCount: TRIAL_COUNT }),
  };
}

export function describeTrial(trial: Trial, lastReactionMs: number | undefined): PadContent {
  if (trial.stage === 'flash') {
    return { tone: 'flash', icon: 'flash', title: t('timers.reaction.tap') };
  }
  if (trial.stage !== 'waiting') return getContent(trial.stage === 'paused' ? 'paused' : 'idle');
  if (trial.wasEarly) return getContent('early');
  if (lastReactionMs === undefined) return getContent('waiting');
  return {
    ...getContent('waiting'),
    reactionMs: lastReactionMs,
    message: t('timers.reaction.last'),
  };
}
