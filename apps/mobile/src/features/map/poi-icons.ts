import type { PoiType } from '@hiking/domain/catalog';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Bus from 'lucide-react-native/icons/bus';
import Droplet from 'lucide-react-native/icons/droplet';
import House from 'lucide-react-native/icons/house';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Tent from 'lucide-react-native/icons/tent';
import type { IconComponent } from '../../ui';

export const POI_ICONS: Record<PoiType, IconComponent> = {
  trailhead: Signpost,
  parking: SquareParking,
  transit: Bus,
  viewpoint: Binoculars,
  spring: Droplet,
  campsite: Tent,
  shelter: House,
};
