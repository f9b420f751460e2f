import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Link from 'lucide-react-native/icons/link';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Features } from '@/api/generated/api.schemas';
import type { IconComponent } from '@/components/ui';

interface FeatureToggle {
  feature: keyof Features;
  title: string;
  description: string;
  icon: IconComponent;
}

/** One row for each feature that a brokerage can turn off. */
export const FEATURE_TOGGLES: FeatureToggle[] = [
  {
    feature: 'commissions',
    title: 'Commissions',
    description: 'Pending and closed figures from accounting',
    icon: Wallet,
  },
  {
    feature: 'emergencyContacts',
    title: 'Emergency contacts',
    description: 'Show who to call for each member',
    icon: HeartPulse,
  },
  { feature: 'resources', title: 'Resources', description: 'Links to approved sites and apps', icon: Link },
  {
    feature: 'vendors',
    title: 'Vendors',
    description: 'Rate vendors and share them with clients',
    icon: Wrench,
  },
];
