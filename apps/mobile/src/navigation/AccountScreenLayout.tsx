import type { ReactNode } from 'react';
import { MiniPlayerLayout } from '../features/audiobooks/MiniPlayer';
import type { RootStackParamList } from './routes';

type RouteName = keyof RootStackParamList;

/** `Main` has it above its tabs; the others need the whole screen. */
const ROUTES_WITHOUT_MINI_PLAYER: RouteName[] = [
  'Main',
  'ArFinder',
  'AudiobookPlayer',
  'HikeVideo',
  'Paywall',
  'PlantCamera',
  'ShareRecord',
  'TrailPreview',
];

export function AccountScreenLayout({
  route,
  children,
}: {
  route: { name: RouteName };
  children: ReactNode;
}) {
  if (ROUTES_WITHOUT_MINI_PLAYER.includes(route.name)) return <>{children}</>;
  return <MiniPlayerLayout>{children}</MiniPlayerLayout>;
}
