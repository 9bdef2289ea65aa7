import { uuidSchema } from '@hiking/api/common';
import * as v from 'valibot';
import type { Config } from '../../config';
import type { Database } from '../../database/database';
import { UsageError } from '../../usage-error';
import type { PhotoService } from '../photos/service';
import { listReports, setSuspension } from './repository';
import type { ModerationService } from './service';

const USAGE = `Usage: npm run moderate -- COMMAND
  list                Print each open report as a JSON line, oldest first
  remove REPORT_ID    Remove the reported content and close its reports
  dismiss REPORT_ID   Keep the content and close its reports
  suspend USER_ID     Refuse the user's further posts
  reinstate USER_ID   End a suspension`;

interface OperatorDependencies {
  config: Config;
  database: Database;
  moderation: ModerationService;
  photos: PhotoService;
}

async function formatOpenReports({ config, database, photos }: OperatorDependencies) {
  const reports = await listReports(database);
  const photosById = await photos.signPhotos(reports.flatMap(({ photoId }) => photoId ?? []));
  return reports.map(({ id, photoId, createdAt, ...report }) => {
    const photo = photoId === null ? undefined : photosById.get(photoId);
    const photoUrl = photo ? new URL(photo.photoUrl, config.publicUrl) : null;
    return JSON.stringify({ reportId: id, createdAt: new Date(createdAt), ...report, photoUrl });
  });
}

/** Returns the lines to print. */
export async function runOperatorCommand(
  dependencies: OperatorDependencies,
  [command, id]: string[],
): Promise<string[]> {
  if (command === 'list') return formatOpenReports(dependencies);
  if (!v.is(uuidSchema, id)) throw new UsageError(USAGE);

  if (command === 'remove' || command === 'dismiss') {
    const isResolved = await dependencies.moderation.resolveReport(id, command);
    if (!isResolved) throw new UsageError(`No open report has id ${id}.`);
    return [JSON.stringify({ reportId: id, decision: command })];
  }
  if (command === 'suspend' || command === 'reinstate') {
    const isSuspended = command === 'suspend';
    const isAuthor = await setSuspension(dependencies.database, id, isSuspended);
    if (!isAuthor) throw new UsageError(`No content author has id ${id}.`);
    return [JSON.stringify({ userId: id, isSuspended })];
  }
  throw new UsageError(USAGE);
}
