import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Fill, Inset } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import type { HeaderAction } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ScheduleView } from '../../components/training/schedule/ScheduleView';
import { SessionPickerSheet } from '../../components/training/schedule/SessionPickerSheet';
import { NewSessionSheet } from '../../components/training/sessions/NewSessionSheet';
import { SessionLibrary } from '../../components/training/sessions/SessionLibrary';
import { ToolList } from '../../components/training/ToolList';
import type { CalendarDate } from '../../domain/dates';
import { useCollectionSelector } from '../../hooks/useCollection';
import { useOpenSheet } from '../../hooks/useSheet';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';

const VIEWS = ['schedule', 'sessions', 'tools'] as const;

export function TrainingScreen() {
  const openSheet = useOpenSheet();
  const today = useToday();
  const hasSessions = useCollectionSelector('sessions', (sessions) => sessions.length > 0);
  const [view, setView] = useState<(typeof VIEWS)[number]>('schedule');
  // Null follows `today`, so that a screen left open overnight shows the new day.
  const [pickedDate, setPickedDate] = useState<CalendarDate | null>(null);
  const date = pickedDate ?? today;

  const todayAction: HeaderAction = {
    testID: 'calendar-today',
    icon: 'today-outline',
    label: t('training.schedule.today'),
    onPress: () => setPickedDate(null),
  };

  const footers = {
    schedule: (
      <Button
        testID="schedule-add"
        icon="add"
        label={t('training.schedule.add')}
        onPress={() =>
          openSheet(
            hasSessions ? (
              <SessionPickerSheet date={date} />
            ) : (
              <NewSessionSheet scheduleDate={date} />
            ),
          )
        }
      />
    ),
    sessions: (
      <Button
        testID="session-new"
        icon="add"
        label={t('training.library.new')}
        onPress={() => openSheet(<NewSessionSheet />)}
      />
    ),
    tools: null,
  };

  return (
    <Screen
      title={t('training.title')}
      actions={view === 'schedule' && date !== today ? [todayAction] : undefined}
      footer={footers[view]}
      isScrollable={false}
    >
      <Fill $gap="sm">
        <Inset>
          <SegmentedControl
            label={t('training.title')}
            options={VIEWS.map((value) => ({
              value,
              label: t(`training.views.${value}`),
              testID: `training-${value}`,
            }))}
            value={view}
            onChange={setView}
          />
        </Inset>
        {view === 'schedule' && <ScheduleView selectedDate={date} onSelect={setPickedDate} />}
        {view === 'sessions' && <SessionLibrary />}
        {view === 'tools' && <ToolList />}
      </Fill>
    </Screen>
  );
}
