export { CommunityRulesScreen as default } from '@/components/legal/CommunityRulesScreen';
