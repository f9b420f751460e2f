export { InquiryHistoryScreen as default } from '@/features/dnc';
