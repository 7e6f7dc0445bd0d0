import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { FixedContent } from '../../components/timers/FixedContent';
import { BothLanesButton } from '../../components/timers/stopwatch/BothLanesButton';
import { LaneCard } from '../../components/timers/stopwatch/LaneCard';
import { LaneControls } from '../../components/timers/stopwatch/LaneControls';
import { SingleLane } from '../../components/timers/stopwatch/SingleLane';
import { useStopwatchActions } from '../../components/timers/stopwatch/useStopwatchActions';
import { getElement } from '../../domain/lists';
import { isRunning } from '../../domain/timers/checkpoint';
import { useCollection } from '../../hooks/useCollection';
import { useShowToast } from '../../hooks/useShowToast';
import { t } from '../../i18n';

export function StopwatchScreen() {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { resetStopwatch } = useStopwatchActions();
  const stopwatch = useCollection('stopwatch');
  const { lanes } = stopwatch;
  const firstLane = getElement(lanes, 0);
  const isDual = lanes.length > 1;

  function setLaneCount(laneCount: number) {
    if (laneCount === lanes.length) return;
    if (lanes.some(isRunning)) {
      showToast({ message: t('timers.stopwatch.stopFirst'), isError: true });
    } else {
      resetStopwatch(laneCount > 1);
    }
  }

  return (
    <Screen
      title={t('timers.stopwatch.title')}
      isScrollable={false}
      actions={[
        {
          testID: 'stopwatch-history',
          icon: 'time-outline',
          label: t('timers.history.title'),
          onPress: () => navigation.navigate('StopwatchHistory'),
        },
      ]}
      footer={
        isDual ? (
          <BothLanesButton stopwatch={stopwatch} />
        ) : (
          <LaneControls lane={firstLane} isDual={false} />
        )
      }
    >
      <FixedContent>
        <SegmentedControl
          label={t('timers.stopwatch.mode')}
          options={[
            { value: 1, label: t('timers.stopwatch.single') },
            { value: 2, label: t('timers.stopwatch.dual') },
          ]}
          value={isDual ? 2 : 1}
          onChange={setLaneCount}
        />
        {isDual ? (
          lanes.map((lane) => <LaneCard key={lane.laneNumber} lane={lane} />)
        ) : (
          <SingleLane lane={firstLane} />
        )}
      </FixedContent>
    </Screen>
  );
}
