import Calculator from 'lucide-react-native/icons/calculator';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import MapIcon from 'lucide-react-native/icons/map';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Scale from 'lucide-react-native/icons/scale';

import type { ResourceIconKey } from '@/api/generated/api.schemas';
import type { IconComponent } from '@/components/ui';

export const RESOURCE_ICONS: Record<ResourceIconKey, { label: string; icon: IconComponent }> = {
  link: { label: 'Link', icon: Link },
  home: { label: 'Home', icon: House },
  map: { label: 'Map', icon: MapIcon },
  key: { label: 'Key', icon: KeyRound },
  calculator: { label: 'Calculator', icon: Calculator },
  education: { label: 'Education', icon: GraduationCap },
  marketing: { label: 'Marketing', icon: Megaphone },
  legal: { label: 'Legal', icon: Scale },
};

export function formatHost(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
