export { BlockedMembersScreen as default } from '@/components/profile/BlockedMembersScreen';
