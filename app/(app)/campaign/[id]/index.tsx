export { CampaignDetailScreen as default } from '@/components/campaign/detail/CampaignDetailScreen';
