import { getDistinctAges } from '../../../data/competitions';
import { getEvent } from '../../../data/events';
import { getEventDefaults } from '../../../domain/competition/editCompetition';
import { TIE_RULES, type Athlete } from '../../../domain/competition/types';
import type { CombinedEvent } from '../../../domain/events/types';
import { useProfile } from '../../../hooks/useProfile';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { formatEventTitle } from '../../../i18n/formatText';
import { Notice } from '../../common/Notice';
import { EventPickerSheet } from '../../events/EventPickerSheet';
import { DateField } from '../../forms/DateField';
import { PickerField } from '../../forms/PickerField';
import { SegmentedField } from '../../forms/SegmentedField';
import { TextField } from '../../forms/TextField';
import { FormSheet } from '../../sheets/FormSheet';
import { createCompetitionFormSchema, type CompetitionSettings } from './competitionFormSchema';
import { GradingField } from './GradingField';
import { HandTimingField } from './HandTimingField';
import { UnusedMarksNotice } from './UnusedMarksNotice';

type CompetitionFormSheetProps = {
  title: string;
  submitLabel?: string;
  initialSettings: CompetitionSettings;
  athletes: Athlete[];
  /** The sheet closes if `onSubmit` or `onDelete` returns true. */
  onSubmit: (settings: CompetitionSettings) => boolean;
  onDelete?: () => boolean;
};

export function CompetitionFormSheet({
  initialSettings,
  athletes,
  ...sheetProps
}: CompetitionFormSheetProps) {
  const openSheet = useOpenSheet();
  const defaultEditionId = useProfile((profile) => profile.defaultEditionId);
  const ages = getDistinctAges(athletes);
  const form = useSchemaForm(createCompetitionFormSchema(ages), initialSettings);
  const event = getEvent(form.values.eventId);
  const editionField = form.bindField('editionId');
  const losesGrading = !event.ageGradable && editionField.value !== null && ages.length > 0;

  /** Until there are athletes, a change to or from a masters event applies its defaults. */
  function selectEvent(nextEvent: CombinedEvent) {
    form.bindField('eventId').onChange(nextEvent.id);
    const hasSameDefaults = (event.category === 'masters') === (nextEvent.category === 'masters');
    if (athletes.length > 0 || hasSameDefaults) return;

    const { tieRule, editionId } = getEventDefaults(nextEvent, defaultEditionId);
    form.bindField('tieRule').onChange(tieRule);
    editionField.onChange(editionId);
  }

  return (
    <FormSheet {...sheetProps} form={form}>
      <TextField
        testID="competition-name"
        label={t('competitions.form.name')}
        placeholder={t('competitions.form.namePlaceholder')}
        autoCapitalize="words"
        {...form.bindField('name')}
      />
      <PickerField
        testID="competition-event"
        label={t('competitions.form.event')}
        valueText={formatEventTitle(event)}
        error={event.id === initialSettings.eventId ? undefined : editionField.error}
        onPress={() => openSheet(<EventPickerSheet onSelect={selectEvent} />)}
      />
      <UnusedMarksNotice athletes={athletes} event={event} />
      {losesGrading && (
        <Notice severity="warning" message={t('competitions.form.gradingUnavailable')} />
      )}
      <DateField
        testID="competition-date"
        label={t('competitions.form.date')}
        {...form.bindField('date')}
      />
      <SegmentedField
        label={t('competitions.form.tieRule')}
        hint={t(`competitions.form.tieRules.${form.values.tieRule}.hint`)}
        options={TIE_RULES.map((value) => ({
          value,
          label: t(`competitions.form.tieRules.${value}.label`),
          testID: `tie-rule-${value}`,
        }))}
        {...form.bindField('tieRule')}
      />
      <HandTimingField event={event} {...form.bindField('handTimedDisciplineIds')} />
      {event.ageGradable && <GradingField event={event} ages={ages} {...editionField} />}
    </FormSheet>
  );
}
