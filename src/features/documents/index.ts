export { AddDocumentButton } from './components/AddDocumentButton';
export { DocumentsTab } from './components/DocumentsTab';
export { documentsQueryOptions } from './hooks/documentQueries';
export { DocumentScreen } from './screens/DocumentScreen';
