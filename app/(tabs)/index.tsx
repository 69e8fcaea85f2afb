export { RestAreaListScreen as default } from '@/components/rest-areas/RestAreaListScreen';
