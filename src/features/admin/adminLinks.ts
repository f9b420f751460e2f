import Activity from 'lucide-react-native/icons/activity';
import Archive from 'lucide-react-native/icons/archive';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Building from 'lucide-react-native/icons/building';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Database from 'lucide-react-native/icons/database';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileStack from 'lucide-react-native/icons/file-stack';
import KeyRound from 'lucide-react-native/icons/key-round';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import type { CurrentUserRole, Features } from '@/api/generated/api.schemas';
import type { IconComponent } from '@/components/ui';

export const ADMIN_SECTIONS = ['Brokerage', 'Offers', 'Transactions', 'Security'] as const;

export interface AdminLink {
  section: (typeof ADMIN_SECTIONS)[number];
  title: string;
  description: string;
  icon: IconComponent;
  path: string;
  roles: CurrentUserRole[];
  /** The row is hidden while this feature is off. */
  feature?: keyof Features;
}

export const ADMIN_LINKS: AdminLink[] = [
  {
    section: 'Brokerage',
    title: 'Members',
    description: 'Invitations, roles and access',
    icon: Users,
    path: '/admin/members',
    roles: ['staff', 'admin'],
  },
  {
    section: 'Brokerage',
    title: 'Offices',
    description: 'Addresses, time zones and showing prices',
    icon: Building,
    path: '/admin/offices',
    roles: ['staff', 'admin'],
  },
  {
    section: 'Brokerage',
    title: 'Showing fees',
    description: 'Export who owes whom, by month',
    icon: Wallet,
    path: '/showings/fees',
    roles: ['staff', 'admin'],
  },
  {
    section: 'Brokerage',
    title: 'Firm and licenses',
    description: 'What’s printed on your contracts',
    icon: BadgeCheck,
    path: '/admin/licenses',
    roles: ['admin'],
  },
  {
    section: 'Brokerage',
    title: 'Do Not Call lists',
    description: 'National data, your own list and check history',
    icon: PhoneOff,
    path: '/admin/dnc',
    roles: ['staff', 'admin'],
  },
  {
    section: 'Brokerage',
    title: 'Features',
    description: 'What your members see',
    icon: ToggleRight,
    path: '/admin/features',
    roles: ['staff', 'admin'],
  },
  {
    section: 'Brokerage',
    title: 'Accounting',
    description: 'Where commissions come from',
    icon: Calculator,
    path: '/admin/accounting',
    roles: ['admin'],
    feature: 'commissions',
  },
  {
    section: 'Brokerage',
    title: 'Integration status',
    description: 'The last success and error of each',
    icon: Activity,
    path: '/admin/integrations',
    roles: ['admin'],
  },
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
    title: 'Forms',
    description: 'Your state’s contracts and addenda',
    icon: FileStack,
    path: '/admin/forms',
    roles: ['admin'],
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
  {
    section: 'Security',
    title: 'Single sign-on',
    description: 'Sign in with work accounts',
    icon: KeyRound,
    path: '/admin/sso',
    roles: ['admin'],
  },
  {
    section: 'Security',
    title: 'Audit log',
    description: 'Sign-ins and changes to settings',
    icon: ScrollText,
    path: '/admin/audit-log',
    roles: ['admin'],
  },
  {
    section: 'Transactions',
    title: 'Time-of-sale rules',
    description: 'What each city and state requires at a sale',
    icon: ClipboardCheck,
    path: '/admin/time-of-sale-rules',
    roles: ['staff', 'admin'],
  },
  {
    section: 'Transactions',
    title: 'Archived transactions',
    description: 'Restore one that an agent deleted',
    icon: Archive,
    path: '/admin/archived-transactions',
    roles: ['admin'],
  },
];
