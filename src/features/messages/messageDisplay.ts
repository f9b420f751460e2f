import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Star from 'lucide-react-native/icons/star';
import Wrench from 'lucide-react-native/icons/wrench';

import type { ClientMessageInputKind, ClientMessageOverviewStatus } from '@/api/generated/api.schemas';
import type { IconComponent, TagProps } from '@/components/ui';

export const MESSAGE_KINDS: Record<
  ClientMessageInputKind,
  { label: string; description: string; icon: IconComponent }
> = {
  activity_report: {
    label: 'Activity report',
    description: 'Showings, feedback and days on market',
    icon: ChartColumn,
  },
  vendor_list: { label: 'Vendor list', description: 'Professionals your brokerage trusts', icon: Wrench },
  reminder: { label: 'Reminder', description: 'Your own words, now or later', icon: BellRing },
  review_request: { label: 'Review request', description: 'A thank-you with your review link', icon: Star },
};

export const STATUS_TAGS: Record<ClientMessageOverviewStatus, TagProps> = {
  queued: { label: 'Queued', tone: 'pending' },
  sent: { label: 'Sent', tone: 'positive' },
  failed: { label: 'Failed', tone: 'negative' },
  cancelled: { label: 'Cancelled' },
};

export const CHANNEL_LABELS = { email: 'Email', sms: 'Text' };

export const MESSAGE_ERRORS = {
  already_exists: 'This message already went out or is queued. Check the Messages tab.',
  not_closed: 'You can ask for a review once the transaction has closed.',
  not_a_listing: 'Activity reports are for your listings.',
  message_not_queued: 'This message is no longer queued.',
  message_not_failed: 'This message is already being sent again.',
};
