import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Fill, Row, Stack } from '../../components/common/Layout';
import { ListCard } from '../../components/common/ListCard';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { VirtualList } from '../../components/common/VirtualList';
import { IntervalRunView } from '../../components/timers/intervals/IntervalRunView';
import { RoundCountRow } from '../../components/timers/intervals/PlanRows';
import { PlanSummary } from '../../components/timers/intervals/PlanSummary';
import { SavedCircuitsCard } from '../../components/timers/intervals/SavedCircuitsCard';
import { StationFormSheet } from '../../components/timers/intervals/StationFormSheet';
import { StationRow } from '../../components/timers/intervals/StationRow';
import { useStartPlan } from '../../components/timers/intervals/useStartPlan';
import { useTimerSetting } from '../../components/timers/useTimerSetting';
import { useVoiceAction } from '../../components/timers/useVoiceAction';
import { MAX_STATION_COUNT } from '../../domain/timers/settings';
import type { IntervalPlan } from '../../domain/timers/types';
import { useCollection } from '../../hooks/useCollection';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';

function CircuitSetup() {
  const openSheet = useOpenSheet();
  const [{ stations, roundCount }, updateCircuit] = useTimerSetting('circuit');
  const startPlan = useStartPlan();
  const header = { title: t('timers.circuit.title'), actions: [useVoiceAction()] };
  const plan: IntervalPlan = { kind: 'circuit', name: '', stations, roundCount };
  const rows = stations.map((station, index) => ({ id: String(index), station, index }));

  const editStation = (index: number) =>
    openSheet(<StationFormSheet stations={stations} index={index} />);
  const addAction = {
    testID: 'station-add',
    label: t('timers.circuit.addStation'),
    onPress: () => editStation(stations.length),
  };

  if (stations.length === 0) {
    return (
      <Screen {...header}>
        <SavedCircuitsCard />
        <EmptyState
          icon="barbell"
          title={t('timers.circuit.empty.title')}
          message={t('timers.circuit.empty.message')}
          action={addAction}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      isScrollable={false}
      footer={
        <Row $gap="sm">
          {stations.length < MAX_STATION_COUNT && <Button variant="secondary" {...addAction} />}
          <Fill>
            <Button
              testID="circuit-start"
              icon="play"
              label={t('timers.start')}
              onPress={() => startPlan(plan)}
            />
          </Fill>
        </Row>
      }
    >
      <VirtualList
        header={
          <Stack $gap="md">
            <SavedCircuitsCard />
            <PlanSummary plan={plan} />
            <ListCard>
              <RoundCountRow
                value={roundCount}
                onChange={(value) => updateCircuit({ roundCount: value })}
              />
            </ListCard>
          </Stack>
        }
        sections={[{ key: 'stations', data: rows }]}
        renderRow={({ station, index }) => (
          <StationRow station={station} index={index} onPress={() => editStation(index)} />
        )}
        footer={<Notice message={t('timers.plan.screenOn')} />}
      />
    </Screen>
  );
}

export function CircuitTimerScreen() {
  const run = useCollection('intervalRun');
  return run?.plan.kind === 'circuit' ? <IntervalRunView run={run} /> : <CircuitSetup />;
}
