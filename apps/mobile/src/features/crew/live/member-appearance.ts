import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Signpost from 'lucide-react-native/icons/signpost';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ColorName, IconComponent, Tone } from '../../../ui';
import type { MemberStatus } from '../state/member-views';

export const APPEARANCE_BY_STATUS: Record<
  MemberStatus,
  { icon: IconComponent; tone: Tone; color: ColorName }
> = {
  sos: { icon: Siren, tone: 'danger', color: 'danger' },
  stale: { icon: WifiOff, tone: 'neutral', color: 'textSecondary' },
  offRoute: { icon: Signpost, tone: 'danger', color: 'danger' },
  lagging: { icon: Hourglass, tone: 'warning', color: 'warning' },
  noPosition: { icon: MapPinOff, tone: 'neutral', color: 'textSecondary' },
  ok: { icon: Check, tone: 'success', color: 'success' },
};

/**
 * Returns one or two characters that tell members apart on the map. A Korean full name gives its
 * given name, because a crew shares a few family names.
 */
export function getInitials(displayName: string): string {
  if (/^[가-힣]{3}$/.test(displayName)) return displayName.slice(1);
  if (/^[ぁ-ヿ一-鿿가-힣]{2}/.test(displayName)) return displayName.slice(0, 2);
  const [first = '', ...others] = displayName.split(/\s+/).map(([initial = '']) => initial);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}
