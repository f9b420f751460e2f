import type { ComponentType } from 'react';

import type { TransactionOverview } from '@/api/generated/api.schemas';
import { AmendContractButton, ContractTab } from '@/features/amendments';
import { AddContactButton, ContactsTab } from '@/features/contacts';
import { AddDeadlineButton, DeadlinesTab } from '@/features/deadlines';
import { AddDocumentButton, DocumentsTab } from '@/features/documents';
import { LogShowingButton, MessagesTab, NewMessageButton, ShowingLogTab } from '@/features/messages';
import { ReceivedOffersTab, RecordOfferButton } from '@/features/received-offers';
import { AddChecklistItemButton, TimeOfSaleTab } from '@/features/time-of-sale';
import { AddUtilityButton, UtilitiesTab } from '@/features/utilities';

import { ActivityTab } from './components/ActivityTab';
import { DetailsTab, EditDetailsButton } from './components/DetailsTab';
import { isActive } from './labels';

type TransactionComponent = ComponentType<{ transaction: TransactionOverview }>;

export interface DetailTab {
  /** The `tab` parameter of the route. */
  value: string;
  label: string;
  /** Plain content: the screen scrolls it. */
  Content: TransactionComponent;
  Footer?: TransactionComponent;
  hasFooter?: (transaction: TransactionOverview) => boolean;
  /** Its changes go through the offline queue, so it also works before the transaction has synced. */
  isQueued?: boolean;
  isVisible?: (transaction: TransactionOverview) => boolean;
}

export const DEFAULT_TAB: DetailTab = {
  value: 'deadlines',
  label: 'Deadlines',
  Content: DeadlinesTab,
  Footer: AddDeadlineButton,
  isQueued: true,
};

export const DETAIL_TABS: DetailTab[] = [
  DEFAULT_TAB,
  {
    value: 'received-offers',
    label: 'Offers',
    Content: ReceivedOffersTab,
    Footer: RecordOfferButton,
    isVisible: ({ side }) => side === 'seller',
    hasFooter: isActive,
  },
  {
    value: 'contract',
    label: 'Contract',
    Content: ContractTab,
    Footer: AmendContractButton,
    // Going under contract sets `requiresRetention`, so the tab stays after the contract has ended.
    isVisible: ({ requiresRetention }) => requiresRetention,
    hasFooter: ({ status }) => status === 'under_contract',
  },
  { value: 'contacts', label: 'Contacts', Content: ContactsTab, Footer: AddContactButton },
  { value: 'documents', label: 'Documents', Content: DocumentsTab, Footer: AddDocumentButton },
  { value: 'messages', label: 'Messages', Content: MessagesTab, Footer: NewMessageButton },
  {
    value: 'showings',
    label: 'Showings',
    Content: ShowingLogTab,
    Footer: LogShowingButton,
    isVisible: ({ side }) => side === 'seller',
  },
  { value: 'utilities', label: 'Utilities', Content: UtilitiesTab, Footer: AddUtilityButton },
  { value: 'time-of-sale', label: 'Time of sale', Content: TimeOfSaleTab, Footer: AddChecklistItemButton },
  { value: 'details', label: 'Details', Content: DetailsTab, Footer: EditDetailsButton, isQueued: true },
  { value: 'activity', label: 'Activity', Content: ActivityTab },
];
