import type { CatalogInfo, Mountain, Poi, Trail } from '@hiking/domain/catalog';
import type { NamedEntity } from '@hiking/domain/locale';
import type { Generated } from 'kysely';
import type { JsonColumn } from '../../database/columns';
import type { MapFeature } from './map-feature';

type WithJsonColumns<Row, JsonKey extends keyof Row> = Omit<Row, JsonKey> & {
  [Key in JsonKey]: JsonColumn<Row[Key]>;
};

/** A retired row is absent from the last import. It is unlisted, but its id still resolves. */
interface Retirable {
  isRetired: boolean;
}

type TrailJsonKey = 'names' | 'trailhead' | 'previewPolyline' | 'polyline';

export interface CatalogTables {
  mountains: WithJsonColumns<Mountain, 'names' | 'summitName'> & Retirable;
  trails: WithJsonColumns<Omit<Trail, 'popularity'>, TrailJsonKey> & Retirable;
  /** Separate from `trails`, whose rows are locked for the duration of an import. */
  trailPopularity: { trailId: string; hikeCount: number };
  trailSearchTerms: { term: string; trailId: string };
  forestTrails: WithJsonColumns<NamedEntity, 'names'> & { id: string };
  pois: WithJsonColumns<Poi, 'names'>;
  mapFeatures: WithJsonColumns<MapFeature, 'lines'> & {
    id: string;
    minZoom: number;
    bounds: string;
  };
  catalogState: {
    isSingleton: Generated<boolean>;
    info: JsonColumn<CatalogInfo>;
    indexGzip: Buffer;
  };
}
