export { MyPostsScreen as default } from '@/components/profile/MyPostsScreen';
