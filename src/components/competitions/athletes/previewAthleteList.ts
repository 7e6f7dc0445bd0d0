import * as v from 'valibot';
import { MAX_BIB_LENGTH } from '../../../domain/competition/bibs';
import { getRemainingCapacity } from '../../../domain/competition/editCompetition';
import {
  findPossibleTitles,
  parseAthleteList,
  type ParsedLine,
} from '../../../domain/competition/parseAthleteList';
import {
  MAX_ATHLETE_COUNT,
  type AthleteDetails,
  type Competition,
} from '../../../domain/competition/types';
import { t } from '../../../i18n';
import { MAX_NAME_LENGTH } from '../../forms/formSchemas';
import { formatAthleteLimit } from '../formatCompetition';
import { createAthleteFormSchema } from './athleteFormSchema';

/** Allows 200 characters a line, so that a spreadsheet's other columns fit. */
const MAX_TEXT_LENGTH = MAX_ATHLETE_COUNT * 200;
/** Allows for blank lines and headers between the athletes. */
const MAX_LINE_COUNT = MAX_ATHLETE_COUNT * 3;

export type ValidLine = { id: string; athlete: AthleteDetails };
export type InvalidLine = { id: string; text: string; error: string };

export type AthleteListPreview = {
  validLines: ValidLine[];
  invalidLines: InvalidLine[];
  /** Set if the list as a whole is refused. */
  error?: string;
};

function describeIssue(issue: v.BaseIssue<unknown>): string {
  switch (v.getDotPath(issue)) {
    case 'name':
      return t('competitions.paste.errors.name', { maxLength: MAX_NAME_LENGTH });
    case 'bib':
      return t('competitions.paste.errors.bib', { maxLength: MAX_BIB_LENGTH });
    default:
      return t('competitions.paste.errors.age', { message: issue.message });
  }
}

function refuseLine({ lineNumber, text }: ParsedLine, message: string): InvalidLine {
  const error = t('competitions.paste.lineError', { lineNumber, message });
  return { id: String(lineNumber), text, error };
}

function validateLine(
  line: ParsedLine,
  schema: ReturnType<typeof createAthleteFormSchema>,
): ValidLine | InvalidLine {
  if (!line.fields) return refuseLine(line, t('competitions.paste.errors.ambiguous'));

  const result = v.safeParse(schema, line.fields);
  return result.success
    ? { id: String(line.lineNumber), athlete: result.output }
    : refuseLine(line, describeIssue(result.issues[0]));
}

/** Parses `text` and validates each line with the rules of the athlete form. */
export function previewAthleteList(text: string, competition: Competition): AthleteListPreview {
  const refuseList = (error: string) => ({ validLines: [], invalidLines: [], error });
  if (text.length > MAX_TEXT_LENGTH || text.trim().split('\n').length > MAX_LINE_COUNT) {
    return refuseList(t('competitions.paste.tooLong', { max: MAX_ATHLETE_COUNT }));
  }

  const parsedLines = parseAthleteList(text, competition.editionId !== null);
  if (parsedLines.length > getRemainingCapacity(competition)) {
    return refuseList(formatAthleteLimit(competition));
  }

  const schema = createAthleteFormSchema(competition);
  const possibleTitles = findPossibleTitles(parsedLines);
  const lines = parsedLines.map((line) =>
    possibleTitles.includes(line)
      ? refuseLine(line, t('competitions.paste.errors.title'))
      : validateLine(line, schema),
  );
  return {
    validLines: lines.filter((line) => 'athlete' in line),
    invalidLines: lines.filter((line) => 'error' in line),
  };
}
