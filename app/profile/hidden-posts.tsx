export { HiddenPostsScreen as default } from '@/components/profile/HiddenPostsScreen';
