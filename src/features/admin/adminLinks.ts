import CalendarCog from 'lucide-react-native/icons/calendar-cog';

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
    section: 'Transactions',
    title: 'Counting rules',
    description: 'How each office counts contract days',
    icon: CalendarCog,
    path: '/admin/counting-rules',
    roles: ['staff', 'admin'],
  },
];
