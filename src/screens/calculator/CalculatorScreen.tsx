import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';
import styled from 'styled-components/native';
import { CalculatorMenuSheet } from '../../components/calculator/CalculatorMenuSheet';
import { ScorecardControls } from '../../components/calculator/ScorecardControls';
import { ScorecardKeypad } from '../../components/calculator/ScorecardKeypad';
import { ScorecardTable } from '../../components/calculator/ScorecardTable';
import { StatsSheet } from '../../components/calculator/StatsSheet';
import { TotalSummary } from '../../components/calculator/TotalSummary';
import { useMastersAgePrompt } from '../../components/calculator/useMastersAgePrompt';
import { useScorecardEntry } from '../../components/calculator/useScorecardEntry';
import { FontScaleLimit } from '../../components/common/FontScaleLimit';
import { Inset } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import type { HeaderAction } from '../../components/common/ScreenHeader';
import { ShowKeypadButton } from '../../components/marks/RowKeypad';
import { RequirementBanner } from '../../components/targets/RequirementBanner';
import { getEvent } from '../../data/events';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useRecentEvent } from '../../hooks/useRecentEvent';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { formatEventDivision } from '../../i18n/formatText';
import { getColor } from '../../theme/colors';
import { spacing } from '../../theme/tokens';

const Summary = styled(Inset)`
  padding-bottom: ${spacing.xs}px;
  border-bottom-width: 1px;
  border-color: ${getColor('border')};
`;

export function CalculatorScreen({ route }: StaticScreenProps<{ eventId: string }>) {
  const openSheet = useOpenSheet();
  const isShortScreen = useIsShortScreen();
  const event = getEvent(route.params.eventId);
  const scorecardEntry = useScorecardEntry(event);
  const { draft, summary, updateDraft, mode, selectMode } = scorecardEntry;
  const { commitInput, isKeypadVisible, showKeypad } = scorecardEntry.keypadEntry;
  useRecentEvent(event.id);
  useMastersAgePrompt(event, scorecardEntry);

  const actions = useMemo((): HeaderAction[] => {
    const menuSheet = (
      <CalculatorMenuSheet event={event} onDraftReplace={(draft) => selectMode('results', draft)} />
    );
    return [
      {
        testID: 'calculator-stats',
        icon: 'stats-chart-outline',
        label: t('calculator.stats.title'),
        onPress: () => {
          commitInput();
          openSheet(<StatsSheet event={event} />);
        },
      },
      {
        testID: 'calculator-menu',
        icon: 'ellipsis-horizontal',
        label: t('common.more'),
        onPress: () => {
          commitInput();
          openSheet(menuSheet);
        },
      },
    ];
  }, [commitInput, event, openSheet, selectMode]);

  return (
    <Screen
      title={event.name}
      subtitle={formatEventDivision(event)}
      actions={actions}
      isScrollable={false}
      keypad={isKeypadVisible && <ScorecardKeypad scorecardEntry={scorecardEntry} />}
      footer={!isKeypadVisible && <ShowKeypadButton onPress={showKeypad} />}
    >
      <FontScaleLimit>
        <Summary $gap="xs">
          <TotalSummary
            event={event}
            summary={summary}
            isCompact={isShortScreen && isKeypadVisible}
          />
          {mode === 'results' && (
            <RequirementBanner event={event} draft={draft} summary={summary} />
          )}
          <ScorecardControls
            event={event}
            mode={mode}
            onModeChange={selectMode}
            date={draft.date}
            ageGrading={draft.ageGrading}
            areSprintsHandTimed={draft.areSprintsHandTimed}
            updateDraft={updateDraft}
          />
        </Summary>
      </FontScaleLimit>
      <ScorecardTable event={event} scorecardEntry={scorecardEntry} />
    </Screen>
  );
}
