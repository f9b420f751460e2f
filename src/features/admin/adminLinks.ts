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

export const ADMIN_LINKS: AdminLink[] = [];
