import type { ResolvedScheduledSession } from '../../../domain/training/schedule';
import { useCloseSheet, useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { joinDetails } from '../../../i18n/formatText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Layout';
import { Text } from '../../common/Text';
import { Sheet } from '../../sheets/Sheet';
import { SessionDetails } from '../sessions/SessionDetails';
import { CompletionFormSheet } from './CompletionFormSheet';
import { formatDay } from './formatCalendar';
import { ScheduledSessionActionBar } from './ScheduledSessionActionBar';

/** A scheduled session and its actions. */
export function ScheduledSessionSheet({ scheduledSession, session }: ResolvedScheduledSession) {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const { completion } = scheduledSession;
  const noteAction = completion?.note ? 'editNote' : 'addNote';

  function openCompletionForm() {
    closeSheet();
    openSheet(<CompletionFormSheet scheduledSession={scheduledSession} session={session} />);
  }

  return (
    <Sheet
      title={session.name}
      subtitle={joinDetails(t(`training.types.${session.type}`), formatDay(scheduledSession.date))}
      footer={
        <>
          <ScheduledSessionActionBar scheduledSession={scheduledSession} session={session} />
          <Button
            testID="entry-complete"
            icon={completion ? 'create-outline' : 'checkmark'}
            label={t(`training.schedule.${completion ? noteAction : 'markDone'}`)}
            onPress={openCompletionForm}
          />
        </>
      }
    >
      {completion && (
        <Card testID="entry-completion" $tone="positive" $gap="xs">
          <Row $gap="xs">
            <Icon name="checkmark-circle" color="positive" />
            <Text weight="bold" color="positive">
              {t('training.schedule.done')}
            </Text>
          </Row>
          {completion.note ? <Text selectable>{completion.note}</Text> : null}
        </Card>
      )}
      <SessionDetails session={session} />
    </Sheet>
  );
}
