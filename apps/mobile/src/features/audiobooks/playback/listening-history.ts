import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { getAccountDirectory } from '../../../database/account-directory';
import type { FileSystem } from '../../../platform/file-system';
import { readJsonFile, writeJsonFile } from '../../../platform/json-file';
import { coalesceRuns } from '../../../sync/coalesce-runs';
import { getEditionKey, type Edition } from '../editions';

const historySchema = v.object({
  rate: v.number(),
  /** The position in each edition, by edition key. 1 means finished. */
  fractions: v.record(v.string(), v.number()),
  lastEditionKey: v.nullable(v.string()),
});

type HistoryState = v.InferOutput<typeof historySchema>;

/** One account's positions and speed. A failed write never interrupts a story. */
export class ListeningHistory {
  readonly store = createStore<HistoryState>(() => ({
    rate: 1,
    fractions: {},
    lastEditionKey: null,
  }));

  private readonly fileSystem: FileSystem;
  private readonly path: string;

  constructor(fileSystem: FileSystem, userId: string) {
    this.fileSystem = fileSystem;
    this.path = `${getAccountDirectory(fileSystem, userId)}/audiobooks.json`;
  }

  async loadHistory(): Promise<void> {
    const history = await readJsonFile(this.fileSystem, this.path, historySchema);
    if (history) this.store.setState(history);
  }

  /** Resolves once the current state is written. */
  readonly writeHistory = coalesceRuns(() =>
    writeJsonFile(this.fileSystem, this.path, this.store.getState()).catch(() => {}),
  );

  /** A finished edition resumes at its start. */
  getResumeFraction(edition: Edition): number {
    const fraction = this.store.getState().fractions[getEditionKey(edition)] ?? 0;
    return fraction < 1 ? fraction : 0;
  }

  setFraction(edition: Edition, fraction: number): void {
    const key = getEditionKey(edition);
    this.store.setState(({ fractions }) => ({
      fractions: { ...fractions, [key]: fraction },
      lastEditionKey: key,
    }));
    void this.writeHistory();
  }

  setRate(rate: number): void {
    this.store.setState({ rate });
    void this.writeHistory();
  }
}
