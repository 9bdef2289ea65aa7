import type { PolylinePoint } from '@hiking/domain/geo';
import type { FileSystem } from '../../platform/file-system';
import { writeJsonFile } from '../../platform/json-file';

/** A trail, a record or an imported route. */
export interface FollowedRoute {
  name: string;
  /** Set for a catalog trail, to which the record is then linked. */
  trailId: string | null;
  polyline: readonly PolylinePoint[];
  /** True for "Back to start", which lies on the recorded track. */
  isReturn?: boolean;
}

interface FollowEntry {
  recordId: string;
  followedAt: number;
  route: FollowedRoute;
}

/** Keeps the followed route in a file, because a long one exceeds Android's limit on a row. */
export class FollowStorage {
  private readonly path: string;

  constructor(
    private readonly fileSystem: FileSystem,
    accountDirectory: string,
  ) {
    this.path = `${accountDirectory}/followed-route.json`;
  }

  saveEntry(entry: FollowEntry): Promise<void> {
    return writeJsonFile(this.fileSystem, this.path, entry);
  }

  /** Returns null when the file is missing or unreadable. */
  async loadEntry(): Promise<FollowEntry | null> {
    try {
      return JSON.parse(await this.fileSystem.readText(this.path)) as FollowEntry;
    } catch {
      return null;
    }
  }

  /** Never rejects: an entry that remains is ignored by every later hike. */
  removeEntry(): Promise<void> {
    return this.fileSystem.removePath(this.path).catch(() => undefined);
  }
}
