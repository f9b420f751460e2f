import Camera from 'lucide-react-native/icons/camera';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Hammer from 'lucide-react-native/icons/hammer';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Scale from 'lucide-react-native/icons/scale';
import SearchCheck from 'lucide-react-native/icons/search-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sofa from 'lucide-react-native/icons/sofa';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stamp from 'lucide-react-native/icons/stamp';
import Trees from 'lucide-react-native/icons/trees';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import type { VendorCategory } from '@/api/generated/api.schemas';
import type { IconComponent } from '@/components/ui';

export const CATEGORY_ICONS: Record<VendorCategory, IconComponent> = {
  inspection: SearchCheck,
  lending: Landmark,
  title: Stamp,
  insurance: ShieldCheck,
  legal: Scale,
  photography: Camera,
  staging: Sofa,
  moving: Truck,
  cleaning: Sparkles,
  repairs: Hammer,
  plumbing: Droplets,
  electrical: Zap,
  hvac: Fan,
  roofing: House,
  landscaping: Trees,
  other: Wrench,
};
