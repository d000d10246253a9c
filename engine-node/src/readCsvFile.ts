import { readFile } from 'node:fs/promises';

import { parse, type Info } from 'csv-parse/sync';

const DELIMITERS = [',', ';', '\t', '|'];
/** Spreadsheets may put titles and notes above the header. */
const MAX_HEADER_LINE_NUMBER = 20;

export interface CsvRow<Column extends string> {
  readonly lineNumber: number;
  /** Trimmed cells. A missing cell is an empty string. */
  readonly values: Readonly<Record<Column, string>>;
}

/** A CSV file that cannot be read unambiguously. The message names the cause. */
export class CsvFormatError extends Error {}

/**
 * Reads `columns` from a UTF-8 CSV file as spreadsheets save it. Column names are
 * lower case with underscores, and match whatever their letter case and spacing in the file.
 */
export async function readCsvFile<Column extends string>(
  filePath: string,
  columns: readonly Column[],
): Promise<CsvRow<Column>[]> {
  const lines = decodeText(await readFile(filePath), filePath).split(
    /\r\n|\r|\n/,
  );
  const { lineIndex, delimiter, names } = findHeader(lines, columns, filePath);

  const records = parseRecords(lines, lineIndex, delimiter, filePath).filter(
    ({ record }) =>
      !columns.every(column => record.map(normaliseName).includes(column)),
  );
  // A surplus empty cell can also be an optional last cell that an unquoted delimiter has shifted.
  const allowsTrailingDelimiter =
    columns.some(column => column === names.at(-1)) ||
    records.every(({ record }) => record.length > names.length);

  return records.map(({ record, info }) => {
    if (
      record
        .slice(names.length)
        .some(cell => cell !== '' || !allowsTrailingDelimiter)
    ) {
      throw new CsvFormatError(
        `${filePath}, line ${info.lines}: expected ${names.length} cells, received ${record.length}; quote values that contain "${delimiter}"`,
      );
    }
    const entries = columns.map(column => [
      column,
      record[names.indexOf(column)]?.trim() ?? '',
    ]);
    return {
      lineNumber: info.lines,
      values: Object.fromEntries(entries) as Record<Column, string>,
    };
  });
}

function decodeText(bytes: Uint8Array, filePath: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new CsvFormatError(
      `${filePath} is not UTF-8 text; save it as "CSV UTF-8"`,
      { cause: error },
    );
  }
}

function findHeader(
  lines: readonly string[],
  columns: readonly string[],
  filePath: string,
): { lineIndex: number; delimiter: string; names: string[] } {
  for (const [lineIndex, line] of lines
    .slice(0, MAX_HEADER_LINE_NUMBER)
    .entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parse(line, {
        delimiter,
        trim: true,
        relax_quotes: true,
        skip_records_with_error: true,
      });
      const names = cells.map(normaliseName);
      if (!columns.every(column => names.includes(column))) {
        continue;
      }
      const duplicate = columns.find(
        column => names.indexOf(column) !== names.lastIndexOf(column),
      );
      if (duplicate) {
        throw new CsvFormatError(
          `${filePath}, line ${lineIndex + 1}: column "${duplicate}" appears twice`,
        );
      }
      return { lineIndex, delimiter, names };
    }
  }
  throw new CsvFormatError(
    `${filePath} must be a UTF-8 CSV file with the columns ${columns.join(', ')}`,
  );
}

function parseRecords(
  lines: readonly string[],
  headerLineIndex: number,
  delimiter: string,
  filePath: string,
): { record: string[]; info: Info }[] {
  // Blank lines replace the header and everything above it, which preserves line numbers.
  const text = lines
    .map((line, index) => (index > headerLineIndex ? line : ''))
    .join('\n');
  try {
    const records: unknown = parse(text, {
      delimiter,
      info: true,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
    });
    return records as { record: string[]; info: Info }[];
  } catch (error) {
    throw new CsvFormatError(
      `${filePath}: ${(error as Error).message}; put a value that contains quotes in quotes, and double those inside it`,
      {
        cause: error,
      },
    );
  }
}

function normaliseName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}
