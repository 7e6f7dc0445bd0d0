import { useNavigation, usePreventRemove, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import * as v from 'valibot';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListCard } from '../../components/common/ListCard';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { createRequiredTextSchema, MAX_NAME_LENGTH } from '../../components/forms/formSchemas';
import { StepperRow } from '../../components/forms/StepperRow';
import { TextField } from '../../components/forms/TextField';
import { DiscardSheet } from '../../components/sheets/DiscardSheet';
import { ItemListField } from '../../components/training/editor/ItemListField';
import { AddToScheduleSheet } from '../../components/training/schedule/AddToScheduleSheet';
import { SessionStats } from '../../components/training/sessions/SessionStats';
import type { CalendarDate } from '../../domain/dates';
import { MAX_ROUND_COUNT } from '../../domain/timers/settings';
import { findPlannedSessions } from '../../domain/training/schedule';
import type { Session, SessionItem } from '../../domain/training/types';
import { useCollectionSelector, useCollectionStore } from '../../hooks/useCollection';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useOpenSheet } from '../../hooks/useSheet';
import { useShowToast } from '../../hooks/useShowToast';
import { t } from '../../i18n';

type SessionEditorScreenProps = StaticScreenProps<{
  /** The initial values. Saving adds or replaces the library session with this id. */
  session: Session;
  /** Opens the schedule form for this date after saving. */
  scheduleDate?: CalendarDate;
}>;

function createFormSchema(noItemsMessage: string) {
  return v.object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH),
    roundCount: v.number(),
    // Each item has already passed the schema of its own form.
    items: v.pipe(v.custom<SessionItem[]>(Array.isArray), v.nonEmpty(noItemsMessage)),
  });
}

export function SessionEditorScreen({ route }: SessionEditorScreenProps) {
  const { session, scheduleDate } = route.params;
  const { id, type, ...initialValues } = session;
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { saveRecord } = useRecordActions(useCollectionStore('sessions'));
  const isInLibrary = useCollectionSelector('sessions', (sessions) =>
    sessions.some((other) => other.id === id),
  );
  const plannedCount = useCollectionSelector(
    'scheduledSessions',
    (scheduledSessions) => findPlannedSessions(scheduledSessions, id).length,
  );
  const form = useSchemaForm(createFormSchema(t(`training.editor.${type}.noItems`)), initialValues);
  const [isSaved, setIsSaved] = useState(false);
  const nameField = form.bindField('name');
  const nameInputRef = useRef<TextInput>(null);

  usePreventRemove(form.isDirty && !isSaved, ({ data }) =>
    openSheet(<DiscardSheet onDiscard={() => navigation.dispatch(data.action)} />),
  );

  // Runs after the render that disables `usePreventRemove`.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  // Focusing scrolls the error into view from the end of a long session.
  useEffect(() => {
    if (nameField.error) nameInputRef.current?.focus();
  }, [nameField.error]);

  const submitForm = () =>
    form.submitValues((values) => {
      const savedSession = { id, type, ...values };
      if (!saveRecord(savedSession)) return;
      setIsSaved(true);
      if (scheduleDate) {
        openSheet(<AddToScheduleSheet session={savedSession} initialDate={scheduleDate} />);
      } else {
        showToast({ message: t('training.editor.saved', { name: values.name }) });
      }
    });

  return (
    <Screen
      title={t(isInLibrary ? 'training.editor.editTitle' : 'training.library.new')}
      subtitle={t(`training.types.${type}`)}
      footer={
        <Button
          testID="session-save"
          label={t('training.editor.save')}
          disabled={isSaved}
          onPress={submitForm}
        />
      }
    >
      <TextField
        ref={nameInputRef}
        testID="session-name"
        label={t('training.editor.name')}
        placeholder={t(`training.editor.${type}.namePlaceholder`)}
        {...nameField}
      />
      <Card>
        <SessionStats session={{ type, ...form.values }} />
      </Card>
      {type === 'circuit' && (
        <ListCard>
          <StepperRow
            title={t('training.totals.rounds')}
            min={1}
            max={MAX_ROUND_COUNT}
            {...form.bindField('roundCount')}
          />
        </ListCard>
      )}
      <ItemListField type={type} {...form.bindField('items')} />
      {plannedCount > 1 && (
        <Notice message={t('training.editor.plannedNotice', { plannedCount })} />
      )}
    </Screen>
  );
}
