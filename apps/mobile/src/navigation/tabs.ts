import CircleDot from 'lucide-react-native/icons/circle-dot';
import Leaf from 'lucide-react-native/icons/leaf';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import UsersRound from 'lucide-react-native/icons/users-round';
import { CrewScreen } from '../features/crew/CrewScreen';
import { MapHomeScreen } from '../features/explore/MapHomeScreen';
import { PlantsScreen } from '../features/plants/collection/PlantsScreen';
import { HikeScreen } from '../features/recording/HikeScreen';
import { MyRecordsScreen } from '../features/records/list/MyRecordsScreen';

export const TABS = [
  { name: 'Map', labelKey: 'navigation.map', icon: MapIcon, component: MapHomeScreen },
  { name: 'Records', labelKey: 'navigation.records', icon: Route, component: MyRecordsScreen },
  { name: 'Hike', labelKey: 'navigation.hike', icon: CircleDot, component: HikeScreen },
  { name: 'Crew', labelKey: 'navigation.crew', icon: UsersRound, component: CrewScreen },
  { name: 'Plants', labelKey: 'navigation.plants', icon: Leaf, component: PlantsScreen },
] as const;
