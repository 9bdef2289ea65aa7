import { join } from 'node:path';
import { iso1A2Code } from '@rapideditor/country-coder';
import { stringify } from 'csv-stringify/sync';
import { writeFileAtomically } from './transfer';

/** The keys are the CSV column names. */
export interface PeakRow {
  source_id: string;
  name: string;
  lat: number;
  lon: number;
  elevation_m: number | undefined;
  name_ko?: string;
  name_ja?: string;
}

export function writePeakFile(outputDirectory: string, fileName: string, rows: PeakRow[]) {
  const records = rows.map((row) => ({
    ...row,
    country_code: iso1A2Code([row.lon, row.lat], { level: 'territory' }),
  }));
  const path = join(outputDirectory, 'peaks', fileName);
  return writeFileAtomically(path, stringify(records, { header: true }));
}
