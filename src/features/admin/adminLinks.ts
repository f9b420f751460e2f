import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import Database from 'lucide-react-native/icons/database';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileLock from 'lucide-react-native/icons/file-lock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import type { CurrentUserRole } from '@/api/generated/api.schemas';
import type { IconComponent } from '@/components/ui';

export const ADMIN_SECTIONS = ['Brokerage', 'Offers', 'Transactions', 'Security'] as const;

export interface AdminLink {
  section: (typeof ADMIN_SECTIONS)[number];
  title: string;
  description: string;
  icon: IconComponent;
  path: string;
  roles: CurrentUserRole[];
}

export const ADMIN_LINKS: AdminLink[] = [
  {
    section: 'Offers',
    title: 'MLS connections',
    description: 'Where listings come from, and who is linked',
    icon: Database,
    path: '/admin/mls',
    roles: ['admin'],
  },
  {
    section: 'Offers',
    title: 'Required documents',
    description: 'What has to go with an offer',
    icon: FileLock,
    path: '/admin/required-documents',
    roles: ['admin'],
  },
  {
    section: 'Offers',
    title: 'Offer defaults',
    description: 'The terms that a new offer starts with',
    icon: SlidersHorizontal,
    path: '/admin/offer-defaults',
    roles: ['staff', 'admin'],
  },
  {
    section: 'Offers',
    title: 'Purchase agreement',
    description: 'Read and approve the built-in contract',
    icon: FileCheck,
    path: '/admin/purchase-agreement',
    roles: ['admin'],
  },
  {
    section: 'Transactions',
    title: 'Counting rules',
    description: 'How each office counts contract days',
    icon: CalendarCog,
    path: '/admin/counting-rules',
    roles: ['staff', 'admin'],
  },
];
