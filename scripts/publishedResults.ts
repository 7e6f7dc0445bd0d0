import { readFileSync } from 'node:fs';
import type { Discipline } from '../src/domain/events/types';
import { parseMark } from '../src/domain/marks/parseMark';
import { MARK_STATUSES, type MarkEntry } from '../src/domain/marks/types';

/** Parses a published mark or mark status with the app's parser. Null `text` is a blank row. */
export function parsePublishedEntry(
  text: string | null,
  discipline: Discipline,
  isHandTimed = false,
): MarkEntry | undefined {
  const markStatus = MARK_STATUSES.find((status) => status === text?.trim().toUpperCase());
  if (markStatus) return { markStatus };

  const parsed = parseMark(text ?? '', discipline);
  if (parsed.kind === 'error') {
    throw new Error(`mark "${text}" for ${discipline.id} is invalid: ${parsed.error}`);
  }
  return parsed.kind === 'mark' ? { mark: parsed.mark, isHandTimed } : undefined;
}

type FindMismatches = (record: unknown) => string[];

function collectMismatches(findMismatches: () => string[]): string[] {
  try {
    return findMismatches();
  } catch (error) {
    return [String(error)];
  }
}

/** Returns one list of mismatches per record. An unreadable file counts as one failed record. */
function checkFile(filePath: string, findMismatches: FindMismatches): string[][] {
  try {
    const records: unknown = JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
    if (!Array.isArray(records)) throw new Error('the top-level JSON value is not an array');
    return records.map((record, index) =>
      collectMismatches(() => findMismatches(record)).map(
        (mismatch) => `${filePath}[${index}]: ${mismatch}`,
      ),
    );
  } catch (error) {
    return [[`${filePath}: ${String(error)}`]];
  }
}

/** Checks each record of the JSON files named on the command line, and sets the exit code. */
export function checkPublishedFiles(findMismatches: FindMismatches): void {
  const filePaths = process.argv.slice(2);
  if (filePaths.length === 0) {
    console.error('Expected one or more JSON file paths as arguments.');
    process.exit(2);
  }

  const results = filePaths.flatMap((filePath) => checkFile(filePath, findMismatches));
  const failures = results.filter((mismatches) => mismatches.length > 0);
  failures.flat().forEach((mismatch) => console.log(mismatch));
  console.log(`${results.length - failures.length} passed, ${failures.length} failed`);
  process.exitCode = failures.length === 0 ? 0 : 1;
}
