import compact from 'lodash/compact';
import dropRightWhile from 'lodash/dropRightWhile';
import dropWhile from 'lodash/dropWhile';
import Papa from 'papaparse';

/** The unvalidated text of one athlete. A missing field is empty. */
export type AthleteFields = { name: string; bib: string; age: string };

export type ParsedLine = {
  lineNumber: number;
  text: string;
  /** Null if the bib cannot be told from the line's other numbers or words. */
  fields: AthleteFields | null;
};

/** Matches "14", "A14", "#14", "14." and "(14)", and captures the number without punctuation. */
const NUMBER_PATTERN = /^[#(]?([a-z]{0,2}\d+[a-z]?)[.):]?$/i;
const BULLET_PATTERN = /^ *[-–•*] +/;
const LIST_NUMBER_PATTERN = /^\d+[.)] /;

const MAX_TITLE_LINE_COUNT = 3;

const COLUMN_PATTERNS = {
  name: /^((athlete|full|first|last|given|family)[ _]?)?names?$|^(athletes?|competitor|forename|surname)$/i,
  bib: /^(bib|(bib[ _]?)?(no\.?|nr\.?|number|#))$/i,
  age: /^age$/i,
};

/** Prefers a tab or semicolon, because a comma can be part of a name: "Surname, Forename". */
function findDelimiter(line: string): string {
  const unquotedText = line.replace(/"[^"]*"/g, '');
  return ['\t', ';'].find((delimiter) => unquotedText.includes(delimiter)) ?? ',';
}

function splitCells(line: string): string[] {
  // Papa recognizes a quote only as the first character of a cell.
  const unpaddedLine = line.replace(/(^|[\t;,]) +"/g, '$1"');
  const [cells = []] = Papa.parse<string[]>(unpaddedLine, { delimiter: findDelimiter(line) }).data;
  return cells.map((cell) => cell.replace(/\s+/g, ' ').trim());
}

function countCells(line: string): number {
  return compact(splitCells(line)).length;
}

function isNumber(token: string): boolean {
  return NUMBER_PATTERN.test(token);
}

function isHeader(line: string): boolean {
  const cells = compact(splitCells(line));
  const hasNameColumn = cells.some((cell) => COLUMN_PATTERNS.name.test(cell));
  return hasNameColumn && !cells.some(isNumber);
}

/** Ignores every column that `header` does not name as a name, bib or age. */
function readByHeader(line: string, header: string, hasAges: boolean): AthleteFields | null {
  const labels = splitCells(header);
  const cells = splitCells(line);
  if (cells.slice(labels.length).some(Boolean)) return null;

  const readColumns = (pattern: RegExp) =>
    compact(cells.filter((_cell, index) => pattern.test(labels[index] ?? ''))).join(' ');
  return {
    name: readColumns(COLUMN_PATTERNS.name),
    bib: readColumns(COLUMN_PATTERNS.bib).replaceAll(' ', '').replace(NUMBER_PATTERN, '$1'),
    age: hasAges ? readColumns(COLUMN_PATTERNS.age) : '',
  };
}

/** The first number at either end of `line` is the bib; with `hasAges`, a second is the age. */
function readByPosition(line: string, hasAges: boolean): AthleteFields | null {
  const cells = compact(splitCells(line.replace(BULLET_PATTERN, '')));
  const isDelimited = cells.length > 1;
  const tokens = isDelimited ? cells : cells.flatMap((cell) => cell.split(/ (?:[-–] )?/));

  const nameTokens = dropRightWhile(dropWhile(tokens, isNumber), isNumber);
  const numbers = tokens.filter(isNumber).map((token) => token.replace(NUMBER_PATTERN, '$1'));
  const hasUnreadBib = numbers.length === 0 && /\d/.test(line);
  if (hasUnreadBib || nameTokens.some(isNumber) || numbers.length > (hasAges ? 2 : 1)) return null;

  const [bib = '', age = ''] = numbers;
  const separator = isDelimited && findDelimiter(line) === ',' ? ', ' : ' ';
  return { name: nameTokens.join(separator).replace(LIST_NUMBER_PATTERN, ''), bib, age };
}

/** A line typed below a pasted table lacks the table's delimiter, and is read by position. */
function readBelowHeader(line: string, header: string, hasAges: boolean): AthleteFields | null {
  const typedFields = line.includes(findDelimiter(header)) ? null : readByPosition(line, hasAges);
  return typedFields?.bib ? typedFields : readByHeader(line, header, hasAges);
}

/**
 * Reads one athlete per line, skipping blank lines and header lines. A header of several columns
 * sets the column order of the lines below it; a line of one cell above it is a title.
 */
export function parseAthleteList(text: string, hasAges: boolean): ParsedLine[] {
  const lines = text
    .normalize('NFKC')
    .split(/\r\n|[\r\n\u2028]/)
    .map((line, index) => ({ lineNumber: index + 1, text: line }))
    .filter((line) => /[^\s,;"]/.test(line.text));
  const header = lines.find((line) => isHeader(line.text) && countCells(line.text) > 1);

  return lines.flatMap((line) => {
    if (isHeader(line.text)) return [];
    if (header && line.lineNumber > header.lineNumber) {
      return { ...line, fields: readBelowHeader(line.text, header.text, hasAges) };
    }
    const isTitle = header && countCells(line.text) === 1;
    return isTitle ? [] : { ...line, fields: readByPosition(line.text, hasAges) };
  });
}

/** Returns the few lines above the first bib, each of which is either a title or an athlete. */
export function findPossibleTitles(lines: ParsedLine[]): ParsedLine[] {
  const firstBibIndex = lines.findIndex(({ fields }) => fields?.bib);
  if (firstBibIndex === -1 || firstBibIndex > MAX_TITLE_LINE_COUNT) return [];
  return lines.slice(0, firstBibIndex).filter(({ fields }) => fields !== null);
}
