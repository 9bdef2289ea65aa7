import type { SeasonTag } from '@hiking/domain/catalog';
import { HOUR_MS } from '@hiking/domain/time';
import type { Season } from '@hiking/terrain/season';
import Droplets from 'lucide-react-native/icons/droplets';
import Flower from 'lucide-react-native/icons/flower';
import Leaf from 'lucide-react-native/icons/leaf';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Wheat from 'lucide-react-native/icons/wheat';
import { useCurrentTimeMs, type IconComponent, type Tone } from '../../ui';

interface SeasonAppearance {
  messageKey: string;
  icon: IconComponent;
  tone: Tone;
  reliefSeason: Season;
}

export const SEASON_APPEARANCES = {
  'season:springFlowers': {
    messageKey: 'springFlowers',
    icon: Flower,
    tone: 'success',
    reliefSeason: 'spring',
  },
  'season:summerValleys': {
    messageKey: 'summerValleys',
    icon: Droplets,
    tone: 'info',
    reliefSeason: 'summer',
  },
  'season:autumnLeaves': {
    messageKey: 'autumnLeaves',
    icon: Leaf,
    tone: 'warning',
    reliefSeason: 'autumn',
  },
  'season:silverGrass': {
    messageKey: 'silverGrass',
    icon: Wheat,
    tone: 'warning',
    reliefSeason: 'autumn',
  },
  'season:snow': { messageKey: 'snow', icon: Snowflake, tone: 'info', reliefSeason: 'winter' },
} as const satisfies Record<SeasonTag, SeasonAppearance>;

/** Returns the month in the device's time zone, from 1 to 12. */
export function useCurrentMonth(): number {
  return new Date(useCurrentTimeMs(HOUR_MS)).getMonth() + 1;
}
