import compact from 'lodash/compact';
import kebabCase from 'lodash/kebabCase';
import lowerFirst from 'lodash/lowerFirst';
import Papa from 'papaparse';
import { getEvent, getEventDisciplines } from '../../../data/events';
import type { Standing, Standings } from '../../../domain/competition/standings';
import type { Competition } from '../../../domain/competition/types';
import { formatEntry } from '../../../domain/marks/formatMark';
import type { UnitSystem } from '../../../domain/profile';
import { t } from '../../../i18n';
import { formatMarkLine } from '../../../i18n/formatMarkLine';
import { BLANK_TEXT, formatDate, formatEventTitle, joinDetails } from '../../../i18n/formatText';
import type { TextFile } from '../../../services/Sharing';
import { formatAge, formatBib, formatStandingsTitle, listScoringNotes } from '../formatCompetition';
import { formatGap, formatTotal, listStandingNotes } from './describeStanding';

/** At four UTF-8 bytes a character, this keeps a file name under 255 bytes. */
const MAX_FILE_TITLE_LENGTH = 50;

/** Papa's default pattern misses a formula that follows a space or contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

function createFileName({ name, date }: Competition, extension: string): string {
  const title = [...kebabCase(name)].slice(0, MAX_FILE_TITLE_LENGTH).join('');
  return `${title || t('competitions.share.fileName')}-${date}.${extension}`;
}

function formatHeading(competition: Competition, standings: Standings): string {
  return [
    competition.name,
    joinDetails(formatEventTitle(getEvent(competition.eventId)), formatDate(competition.date)),
    formatStandingsTitle(competition, standings),
    ...listScoringNotes(competition),
  ].join('\n');
}

/** Formats `standing` as "2. Athlete B (bib 7) · 4571 · −41". */
function formatStandingLine(standing: Standing, { editionId }: Competition): string {
  const { rank, name, bib, age, gap, isWithdrawn } = standing;
  const details = lowerFirst(compact([formatBib(bib), formatAge(age, editionId)]).join(', '));
  return joinDetails(
    compact([rank === null ? BLANK_TEXT : `${rank}.`, name, details && `(${details})`]).join(' '),
    (rank !== null || isWithdrawn) && formatTotal(standing),
    gap !== 0 && formatGap(standing),
    ...listStandingNotes(standing),
  );
}

function listMarkLines(
  { rowParameters, rowPoints, entries }: Standing,
  units: UnitSystem,
): string[] {
  return rowParameters.flatMap((parameters, index) => {
    const entry = entries[parameters.discipline.id];
    const points = rowPoints[index] ?? null;
    if (!entry || points === null) return [];
    return `   ${formatMarkLine({ parameters, entry, points }, units)}`;
  });
}

/** One line per athlete and no column alignment, because chat apps use proportional fonts. */
export function formatResultsMessage(competition: Competition, standings: Standings): string {
  const lines = standings.rows.map((standing) => formatStandingLine(standing, competition));
  return [formatHeading(competition, standings), '', ...lines].join('\n');
}

export function createResultsTextFile(
  competition: Competition,
  standings: Standings,
  units: UnitSystem,
): TextFile {
  const paragraphs = standings.rows.map((standing) =>
    [formatStandingLine(standing, competition), ...listMarkLines(standing, units)].join('\n'),
  );
  return {
    name: createFileName(competition, 'txt'),
    mimeType: 'text/plain',
    content: `${[formatHeading(competition, standings), ...paragraphs].join('\n\n')}\n`,
  };
}

type CsvColumn = [
  label: string,
  getValue: (standing: Standing) => string | number | null | undefined,
];

function listCsvColumns(
  competition: Competition,
  { rowIndex, missingCount }: Standings,
): CsvColumn[] {
  const labels = t('competitions.share.columns', { returnObjects: true });
  const disciplines = getEventDisciplines(getEvent(competition.eventId)).slice(0, rowIndex + 1);
  const status = missingCount > 0 ? t('competitions.share.provisionalStatus') : null;

  const markColumns = disciplines.flatMap(({ id, name, kind }, index): CsvColumn[] => [
    [name, ({ entries }) => entries[id] && formatEntry(entries[id], kind)],
    [t('competitions.share.pointsColumn', { name }), ({ rowPoints }) => rowPoints[index]],
  ]);
  const ageColumn: CsvColumn = [labels.age, ({ age }) => age];
  return [
    [labels.rank, ({ rank }) => rank],
    [labels.bib, ({ bib }) => bib],
    [labels.name, ({ name }) => name],
    ...(competition.editionId === null ? [] : [ageColumn]),
    ...markColumns,
    [labels.total, ({ rank, total }) => (rank === null ? null : total)],
    [labels.gap, ({ gap }) => gap],
    [labels.status, ({ isWithdrawn }) => (isWithdrawn ? 'DNF' : status)],
  ];
}

export function createResultsCsvFile(competition: Competition, standings: Standings): TextFile {
  const columns = listCsvColumns(competition, standings);
  const table = {
    fields: columns.map(([label]) => label),
    data: standings.rows.map((standing) => columns.map(([, getValue]) => getValue(standing))),
  };
  return {
    name: createFileName(competition, 'csv'),
    mimeType: 'text/csv',
    // Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    content: Papa.BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN }),
  };
}
