export { AddDocumentButton } from './components/AddDocumentButton';
export { DocumentField } from './components/DocumentField';
export { DocumentsTab } from './components/DocumentsTab';
export { documentsQueryOptions } from './hooks/documentQueries';
export { DocumentScreen } from './screens/DocumentScreen';
