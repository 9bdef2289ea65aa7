import type { ToxicityLevel } from '@hiking/domain/plant';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { IconComponent, Tone } from '../../ui';
import type { ScanFailure } from './storage/tables';

/** Unknown toxicity has a warning tone, so that it never reads as reassurance. */
export const TOXICITY_STYLES: Record<ToxicityLevel, { icon: IconComponent; tone: Tone }> = {
  highlyToxic: { icon: OctagonAlert, tone: 'danger' },
  toxic: { icon: TriangleAlert, tone: 'danger' },
  caution: { icon: TriangleAlert, tone: 'warning' },
  unknown: { icon: CircleQuestionMark, tone: 'warning' },
};

export const SCAN_STATUS_ICONS: Record<'waiting' | ScanFailure, IconComponent> = {
  waiting: Clock,
  limitReached: Hourglass,
  unavailable: CloudOff,
  unidentified: SearchX,
  invalidPhoto: ImageOff,
};
