import { useNavigation } from '@react-navigation/native';
import type { CombinedEvent } from '../../domain/events/types';
import { clearEntries, hasEntries, hasTargets } from '../../domain/scorecard/editScorecard';
import { MAX_RESULT_SETS_PER_EVENT } from '../../domain/scorecard/resultSets';
import type { Draft } from '../../domain/scorecard/types';
import { useDraft } from '../../hooks/useDraft';
import { useProfile } from '../../hooks/useProfile';
import { useResultSets } from '../../hooks/useResultSets';
import { useShare } from '../../hooks/useShare';
import { useOpenSheet } from '../../hooks/useSheet';
import { useShowToast } from '../../hooks/useShowToast';
import { t } from '../../i18n';
import { formatScorecardText } from '../resultSets/formatScorecardText';
import { ResultSetsSheet } from '../resultSets/ResultSetsSheet';
import { SaveSetSheet } from '../resultSets/SaveSetSheet';
import { MenuSheet } from '../sheets/MenuSheet';
import { AboutEventSheet } from './AboutEventSheet';
import { HandTimingSheet } from './HandTimingSheet';

type CalculatorMenuSheetProps = {
  event: CombinedEvent;
  /** Called when clearing, loading or undoing replaces the whole draft. */
  onDraftReplace: (draft: Draft) => void;
};

export function CalculatorMenuSheet({ event, onDraftReplace }: CalculatorMenuSheetProps) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { shareText } = useShare();
  const units = useProfile((profile) => profile.units);
  const { draft, rowParameters, updateDraft } = useDraft(event);
  const resultSets = useResultSets(event.id);
  const loadedSet = resultSets.find(({ id }) => id === draft.resultSetId);

  function setDraft(nextDraft: Draft) {
    // Commits pending input first, so that it cannot be written into `nextDraft`.
    onDraftReplace(nextDraft);
    updateDraft(() => nextDraft);
  }

  function replaceDraft(nextDraft: Draft, message: string) {
    setDraft(nextDraft);
    showToast({ message, onUndo: () => setDraft(draft) });
  }

  return (
    <MenuSheet
      title={event.name}
      items={[
        (hasEntries(draft) || hasTargets(draft)) && {
          testID: 'menu-save',
          icon: 'bookmark-outline',
          title: t(loadedSet ? 'calculator.sets.update' : 'calculator.sets.save'),
          subtitle: loadedSet && t('calculator.sets.updateHint', { name: loadedSet.name }),
          onPress: () => openSheet(<SaveSetSheet event={event} />),
        },
        {
          testID: 'menu-sets',
          icon: 'albums-outline',
          title: t('calculator.sets.title'),
          subtitle: t('calculator.sets.count', {
            count: resultSets.length,
            max: MAX_RESULT_SETS_PER_EVENT,
          }),
          onPress: () => openSheet(<ResultSetsSheet event={event} onLoad={replaceDraft} />),
        },
        hasEntries(draft) && {
          testID: 'menu-share',
          icon: 'share-outline',
          title: t('calculator.share.action'),
          onPress: () => shareText(formatScorecardText(draft, units)),
        },
        rowParameters.some(({ discipline }) => discipline.kind === 'track') && {
          testID: 'menu-timing',
          icon: 'stopwatch-outline',
          title: t('calculator.timing.title'),
          onPress: () => openSheet(<HandTimingSheet event={event} />),
        },
        {
          testID: 'menu-competitions',
          icon: 'podium-outline',
          title: t('competitions.title'),
          subtitle: t('competitions.menuSubtitle'),
          onPress: () => navigation.navigate('CompetitionList', { eventId: event.id }),
        },
        {
          testID: 'menu-about',
          icon: 'information-circle-outline',
          title: t('calculator.about.title'),
          onPress: () => openSheet(<AboutEventSheet event={event} />),
        },
        hasEntries(draft) && {
          testID: 'menu-clear',
          icon: 'trash-outline',
          title: t('calculator.clear'),
          isDestructive: true,
          onPress: () => replaceDraft(clearEntries(draft), t('calculator.cleared')),
        },
      ]}
    />
  );
}
