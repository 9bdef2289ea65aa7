import { decodeOutline } from '@hiking/domain/record';
import type { RouteRun } from '@hiking/terrain/route';
import { useMemo } from 'react';
import { RouteThumbnail } from '../map/RouteThumbnail';

export const THUMBNAIL_SIZE = { width: 72, height: 72 };

/** `outline` is a result of `encodeOutline`. */
export function useOutlineRuns(outline: readonly number[]): RouteRun[] {
  return useMemo(() => [{ style: 'planned', positions: decodeOutline(outline) }], [outline]);
}

export function OutlineThumbnail({ outline }: { outline: readonly number[] }) {
  return <RouteThumbnail {...THUMBNAIL_SIZE} runs={useOutlineRuns(outline)} />;
}
