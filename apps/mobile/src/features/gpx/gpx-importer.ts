import { GpxError, parseGpx, type GpxErrorCode, type GpxTrack } from '@hiking/domain/gpx';
import {
  computeTrackHash,
  isRoute,
  type HikeRecord,
  type SliceListener,
  type TrackContext,
  type TrackSummary,
} from '@hiking/domain/record';
import { createStore } from 'zustand/vanilla';
import type { PickedDocument } from '../../platform/document-picker';
import type { Services } from '../../platform/services';
import { coalesceRuns } from '../../sync/coalesce-runs';
import type { Catalog } from '../catalog/catalog';
import type { RecordRepository } from '../records/storage/record-repository';
import { computeTrackSummary } from '../records/storage/track-summarizer';
import { yieldToEventLoop } from '../records/storage/yield-to-event-loop';

/** The measured share of a file's work that is complete at the start and end of each stage. */
const FRACTIONS_BY_STAGE = { parsing: [0, 0.2], analysis: [0.2, 0.6], saving: [0.6, 1] } as const;

/** The name that an app gives every track, such as Yamareco's `track`, or only a date or number. */
const PLACEHOLDER_TITLE_PATTERN =
  /^(?:track|active log|untitled(?: path| track)?)?(?:[\s_:./-]|\d[TZ]?)*(?:gpx)?$/i;

type ImportFailure = GpxErrorCode | 'unreadable' | 'notSaved';

export type ImportResult =
  | { fileName: string; outcome: 'hike' | 'route' | 'duplicate'; record: HikeRecord }
  | { fileName: string; outcome: 'failed'; failure: ImportFailure };

interface ImportState {
  /** The results of the latest batch so far, in file order. */
  results: readonly ImportResult[];
  /** The files of the batch that have no result. The first one is being imported. */
  remainingFiles: readonly PickedDocument[];
  /** The completed fraction of the file that is being imported. */
  fileFraction: number;
}

interface GpxImporterDependencies extends Pick<Services, 'clock' | 'createUuid' | 'deviceInfo'> {
  catalog: Catalog;
  recordRepository: RecordRepository;
  createDefaultTitle: (summary: TrackSummary) => Promise<string>;
}

/** Imports GPX files one at a time. A file that fails creates nothing and stops no other file. */
export class GpxImporter {
  readonly store = createStore<ImportState>(() => ({
    results: [],
    remainingFiles: [],
    fileFraction: 0,
  }));

  private readonly dependencies: GpxImporterDependencies;
  private readonly requestRun = coalesceRuns(() => this.importRemainingFiles());

  constructor(dependencies: GpxImporterDependencies) {
    this.dependencies = dependencies;
  }

  /** Starts a batch, or extends the running one. Resolves when every file has a result. */
  importFiles(files: readonly PickedDocument[]): Promise<void> {
    this.store.setState(({ results, remainingFiles }) => ({
      results: remainingFiles.length > 0 ? results : [],
      remainingFiles: [...remainingFiles, ...files],
    }));
    return this.requestRun();
  }

  /** Skips the files after the current one. */
  cancelImport(): void {
    this.store.setState(({ remainingFiles }) => ({ remainingFiles: remainingFiles.slice(0, 1) }));
  }

  private async importRemainingFiles(): Promise<void> {
    const getNextFile = () => this.store.getState().remainingFiles[0];
    for (let file = getNextFile(); file !== undefined; file = getNextFile()) {
      const result = await this.importFile(file);
      this.store.setState(({ results, remainingFiles }) => ({
        results: [...results, result],
        remainingFiles: remainingFiles.slice(1),
        fileFraction: 0,
      }));
    }
  }

  private async importFile(file: PickedDocument): Promise<ImportResult> {
    const fileName = file.name;
    let track: GpxTrack;
    try {
      track = await parseGpx(file, this.createSliceListener('parsing'));
    } catch (error) {
      return {
        fileName,
        outcome: 'failed',
        failure: error instanceof GpxError ? error.code : 'unreadable',
      };
    }
    return this.saveTrack(fileName, track).catch(() => ({
      fileName,
      outcome: 'failed',
      failure: 'notSaved',
    }));
  }

  private async saveTrack(fileName: string, { title, points }: GpxTrack): Promise<ImportResult> {
    const { catalog, clock, createUuid, deviceInfo, recordRepository } = this.dependencies;
    const trackHash = computeTrackHash(points);
    const duplicate = await recordRepository.findRecordByTrackHash(trackHash);
    if (duplicate !== null) return { fileName, outcome: 'duplicate', record: duplicate };

    const { timeZone } = deviceInfo.getLocale();
    const context: TrackContext = {
      source: 'imported',
      startedAt: null,
      endedAt: null,
      timeZone,
      onFootRanges: [],
    };
    const summary = await computeTrackSummary(
      points,
      context,
      catalog,
      this.createSliceListener('analysis'),
    );
    const record: HikeRecord = {
      ...context,
      ...summary,
      id: createUuid(),
      state: 'finished',
      trailId: null,
      title: await this.chooseTitle(title, summary),
      trackHash,
      createdAt: clock.getTimeMs(),
    };
    await recordRepository.saveRecord(record, points, this.createSliceListener('saving'));
    return { fileName, outcome: isRoute(record) ? 'route' : 'hike', record };
  }

  private async chooseTitle(fileTitle: string, summary: TrackSummary): Promise<string> {
    const needsDefaultTitle = !isRoute(summary) && PLACEHOLDER_TITLE_PATTERN.test(fileTitle);
    return needsDefaultTitle ? this.dependencies.createDefaultTitle(summary) : fileTitle;
  }

  private createSliceListener(stage: keyof typeof FRACTIONS_BY_STAGE): SliceListener {
    const [startFraction, endFraction] = FRACTIONS_BY_STAGE[stage];
    return (fraction) => {
      this.store.setState({
        fileFraction: startFraction + fraction * (endFraction - startFraction),
      });
      return yieldToEventLoop(fraction);
    };
  }
}
