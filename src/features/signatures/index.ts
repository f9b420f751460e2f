export { SignatureCard } from './components/SignatureCard';
export { useTransactionSignatureRequestsQuery } from './hooks/signatureQueries';
export { openSignatureRequestForm, openSignatureStatus } from './navigation';
export { RequestSignaturesScreen } from './screens/RequestSignaturesScreen';
export { SignatureStatusScreen } from './screens/SignatureStatusScreen';
export { SignInPersonScreen } from './screens/SignInPersonScreen';
export { getRequestTag } from './signatureTexts';
