import { RecordListScreen } from '../../components/records/RecordListScreen';
import { NextCompetitionCard } from '../../components/records/schedule/NextCompetitionCard';
import { ScheduleFormSheet } from '../../components/records/schedule/ScheduleFormSheet';
import { ScheduleRow } from '../../components/records/schedule/ScheduleRow';
import { useSchedule } from '../../components/records/schedule/useSchedule';
import { t } from '../../i18n';

export function ScheduleScreen() {
  const { upcoming, past, today } = useSchedule();
  const [next] = upcoming;

  return (
    <RecordListScreen
      tab="schedule"
      addSheet={<ScheduleFormSheet />}
      header={next && <NextCompetitionCard competition={next} today={today} />}
      sections={[
        { key: 'upcoming', title: t('records.schedule.upcoming'), data: upcoming },
        { key: 'past', title: t('records.schedule.past'), data: past },
      ]}
      renderRow={(competition, sectionKey) => (
        <ScheduleRow
          competition={competition}
          today={today}
          isUpcoming={sectionKey === 'upcoming'}
        />
      )}
    />
  );
}
