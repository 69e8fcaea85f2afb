export { PrivacyNoticeScreen as default } from '@/components/legal/PrivacyNoticeScreen';
