import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import { MapHomeScreen } from '../features/explore/MapHomeScreen';
import { HikeScreen } from '../features/recording/HikeScreen';
import { MyRecordsScreen } from '../features/records/list/MyRecordsScreen';

export const TABS = [
  { name: 'Map', labelKey: 'navigation.map', icon: MapIcon, component: MapHomeScreen },
  { name: 'Records', labelKey: 'navigation.records', icon: Route, component: MyRecordsScreen },
  { name: 'Hike', labelKey: 'navigation.hike', icon: CircleDot, component: HikeScreen },
] as const;
