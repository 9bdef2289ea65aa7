import { getSeason } from '@hiking/terrain/season';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useServices } from '../../platform/services-context';
import { useRouteRelief } from '../terrain/use-route-relief';
import { fitMapCamera, loadCardTiles } from './cards/card-map';
import { MapCard } from './cards/MapCard';
import { PosterCard } from './cards/PosterCard';
import { ReliefCard } from './cards/ReliefCard';
import type { CardProps } from './shared-hike';

export const CARD_DESIGNS = ['relief', 'map', 'poster'] as const;
export type CardDesign = (typeof CARD_DESIGNS)[number];

interface PreparedCard {
  card: ReactNode;
  isLoading: boolean;
  /** True when the card is drawn on a substitute for its terrain or map. */
  lacksBackground: boolean;
}

/** Loads the background of `design`, and returns the card drawn with what is available. */
export function useCardDesign(design: CardDesign, props: CardProps): PreparedCard {
  const { hike, format } = props;
  const { record, runs, summit } = hike;
  const services = useServices();
  const season = getSeason(record.startedAt ?? record.createdAt, runs[0]?.positions[0]?.lat ?? 0);
  const relief = useRouteRelief({ recordId: record.id, runs, summit, season, format });
  const camera = fitMapCamera(hike, format);
  const { data: tiles = [], isPending: areTilesPending } = useQuery({
    queryKey: ['cardTiles', camera, format],
    queryFn: () => (camera ? loadCardTiles(services, camera, format) : []),
    enabled: design === 'map',
    staleTime: Infinity,
    gcTime: 0,
  });

  switch (design) {
    case 'relief':
      return {
        card: <ReliefCard {...props} reliefUri={relief.data ?? null} season={season} />,
        isLoading: relief.isPending,
        lacksBackground: !relief.data,
      };
    case 'map':
      return {
        card: <MapCard {...props} camera={camera} tiles={tiles} />,
        isLoading: areTilesPending,
        lacksBackground: tiles.length === 0,
      };
    case 'poster':
      return { card: <PosterCard {...props} />, isLoading: false, lacksBackground: false };
  }
}
