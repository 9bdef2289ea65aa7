import type { Database } from '../../database/database';
import type { ContentPolicy } from '../moderation/service';
import { findRankedName, hideFromRankings } from './repository';

/** The content of a ranking entry is its display name, and its id is the hiker's. */
export function createRankingContentPolicy(database: Database): ContentPolicy {
  return {
    async findContent(_viewerId, authorId) {
      const text = await findRankedName(database, authorId);
      return text === undefined ? null : { authorId, text, photoId: null };
    },
    removeContent: (userId) => hideFromRankings(database, userId),
  };
}
