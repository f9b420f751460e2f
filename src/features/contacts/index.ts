export { AddContactButton } from './components/AddContactButton';
export { ContactsTab } from './components/ContactsTab';
export { getPartiesQueryOptions } from './hooks/partyQueries';
