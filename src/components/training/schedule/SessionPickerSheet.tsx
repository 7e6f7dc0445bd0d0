import type { ReactElement } from 'react';
import type { CalendarDate } from '../../../domain/dates';
import { useCloseSheet, useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { Button } from '../../common/Button';
import { Sheet } from '../../sheets/Sheet';
import { NewSessionSheet } from '../sessions/NewSessionSheet';
import { SessionList } from '../sessions/SessionList';
import { SessionRow } from '../sessions/SessionRow';
import { AddToScheduleSheet } from './AddToScheduleSheet';
import { formatDay } from './formatCalendar';

/** Asks which session, from the library or new, to schedule on `date`. */
export function SessionPickerSheet({ date }: { date: CalendarDate }) {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();

  function replaceSheet(element: ReactElement) {
    closeSheet();
    openSheet(element);
  }

  return (
    <Sheet
      title={t('training.schedule.pick')}
      subtitle={formatDay(date)}
      isScrollable={false}
      footer={
        <Button
          testID="picker-new"
          variant="secondary"
          icon="add"
          label={t('training.library.new')}
          onPress={() => replaceSheet(<NewSessionSheet scheduleDate={date} />)}
        />
      }
    >
      <SessionList
        renderRow={(session) => (
          <SessionRow
            testID={`picker-${session.id}`}
            session={session}
            onPress={() =>
              replaceSheet(<AddToScheduleSheet session={session} initialDate={date} />)
            }
          />
        )}
      />
    </Sheet>
  );
}
