import type { StartAttempt, StartOutcome } from '../../../domain/timers/sprintStart';
import type { SprintStartSettings } from '../../../domain/timers/types';
import { t } from '../../../i18n';
import type { PadContent } from './TouchPad';

const PAD_STYLES = {
  idle: { tone: 'plain', icon: 'flag' },
  idleHandsFree: { tone: 'plain', icon: 'megaphone' },
  marks: { tone: 'plain', icon: 'footsteps' },
  marksHandsFree: { tone: 'plain', icon: 'footsteps' },
  set: { tone: 'accent', icon: 'ear' },
  valid: { tone: 'positive', icon: 'checkmark-circle' },
  underLimit: { tone: 'negative', icon: 'alert-circle' },
  beforeBeep: { tone: 'negative', icon: 'alert-circle' },
  noTouch: { tone: 'plain', icon: 'hourglass' },
  doneHandsFree: { tone: 'positive', icon: 'checkmark-circle' },
  beepFailed: { tone: 'accent', icon: 'volume-mute' },
} as const;

function getContent(name: keyof typeof PAD_STYLES): PadContent {
  return {
    ...PAD_STYLES[name],
    title: t(`timers.sprintStart.pad.${name}.title`),
    message: t(`timers.sprintStart.pad.${name}.message`),
  };
}

function describeOutcome(outcome: StartOutcome, isHandsFree: boolean): PadContent {
  if (outcome.kind === 'noTouch' && isHandsFree) return getContent('doneHandsFree');
  const reactionMs = 'reactionMs' in outcome ? outcome.reactionMs : undefined;
  return { ...getContent(outcome.kind), reactionMs };
}

/** Unless `isFlashOn`, nothing on the pad changes at the beep. */
export function describeAttempt(
  attempt: StartAttempt,
  { isHandsFree, isFlashOn }: SprintStartSettings,
): PadContent {
  switch (attempt.stage) {
    case 'idle':
    case 'marks':
      return getContent(isHandsFree ? `${attempt.stage}HandsFree` : attempt.stage);
    case 'set':
    case 'beep':
      return getContent('set');
    case 'go':
      return isFlashOn
        ? { tone: 'flash', icon: 'flash', title: t('timers.sprintStart.go') }
        : getContent('set');
    case 'done':
      return describeOutcome(attempt.outcome, isHandsFree);
  }
}
