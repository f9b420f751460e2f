import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Trash from 'lucide-react-native/icons/trash';
import Wifi from 'lucide-react-native/icons/wifi';
import Zap from 'lucide-react-native/icons/zap';

import { UtilityType } from '@/api/generated/api.schemas';
import type { IconComponent } from '@/components/ui';

export const UTILITY_TYPES: Record<UtilityType, { label: string; icon: IconComponent }> = {
  electric: { label: 'Electric', icon: Zap },
  gas: { label: 'Gas', icon: Flame },
  water: { label: 'Water', icon: Droplet },
  internet: { label: 'Internet', icon: Wifi },
  trash: { label: 'Trash', icon: Trash },
};

export const UTILITY_TYPE_OPTIONS = Object.values(UtilityType).map((value) => ({
  value,
  label: UTILITY_TYPES[value].label,
}));
