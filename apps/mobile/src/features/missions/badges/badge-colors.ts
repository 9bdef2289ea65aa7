import type { MissionTier } from '@hiking/domain/mission';

export interface BadgeColors {
  field: string;
  /** The right half of the rim, which faces away from the light. */
  shade: string;
  ink: string;
  highlight: string;
}

export const TIER_COLORS: Record<MissionTier, BadgeColors> = {
  green: { field: '#C9F26B', shade: '#A9D94B', ink: '#1F4D36', highlight: '#FFFFFF' },
  bronze: { field: '#F0AE7C', shade: '#D58A52', ink: '#5C2F17', highlight: '#FFF3E6' },
  silver: { field: '#CFDAE0', shade: '#A9BAC4', ink: '#2B4450', highlight: '#FFFFFF' },
  gold: { field: '#FFD35C', shade: '#EDAE1F', ink: '#5E3D06', highlight: '#FFFBE8' },
  diamond: { field: '#9BE8EE', shade: '#62C4E3', ink: '#1F2F6B', highlight: '#FFFFFF' },
};

export const LOCKED_COLORS: Record<'light' | 'dark', BadgeColors> = {
  light: { field: '#E9E8E0', shade: '#DCDBD2', ink: '#A9AFA6', highlight: '#F8F7F2' },
  dark: { field: '#46544C', shade: '#3A4740', ink: '#232D28', highlight: '#808E85' },
};
