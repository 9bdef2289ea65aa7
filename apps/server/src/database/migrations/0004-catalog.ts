import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table mountains (
      id text primary key,
      name text not null,
      names json not null,
      summit_name json,
      country_code text not null,
      lat double precision not null,
      lon double precision not null,
      summit_elev_m integer not null,
      summit_supported boolean not null,
      tags text[] not null,
      fame smallint not null,
      trail_count integer not null,
      is_retired boolean not null
    );
    create index mountains_summit_index on mountains (lat, lon)
      where summit_supported and not is_retired;

    create table forest_trails (
      id text primary key,
      name text not null,
      names json not null
    );

    create table trails (
      id text primary key,
      mountain_id text not null references mountains deferrable initially deferred,
      forest_trail_id text,
      name text not null,
      names json not null,
      source text not null,
      shape text not null,
      reaches_summit boolean not null,
      distance_m integer not null,
      est_duration_min integer not null,
      elev_gain_m integer,
      trailhead json not null,
      has3d boolean not null,
      preview_polyline json not null,
      polyline json not null,
      is_retired boolean not null
    );
    create index trails_mountain_index on trails (mountain_id);
    create index trails_forest_trail_index on trails (forest_trail_id)
      where forest_trail_id is not null;

    create table trail_popularity (
      trail_id text primary key,
      hike_count integer not null
    );

    create table trail_search_terms (
      term text collate "C" not null,
      trail_id text not null,
      primary key (term, trail_id)
    );

    create table pois (
      id text primary key,
      mountain_id text not null references mountains deferrable initially deferred,
      type text not null,
      name text not null,
      names json not null,
      lat double precision not null,
      lon double precision not null
    );
    create index pois_mountain_index on pois (mountain_id);

    create table map_features (
      id text primary key,
      kind text not null,
      min_zoom smallint not null,
      bounds box not null,
      lines json not null
    );
    create index map_features_bounds_index on map_features using gist (bounds);

    create table catalog_state (
      is_singleton boolean primary key default true check (is_singleton),
      info json not null,
      index_gzip bytea not null
    );
  `.execute(database);
}
