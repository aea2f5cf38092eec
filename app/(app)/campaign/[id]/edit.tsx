export { EditCampaignScreen as default } from '@/components/campaign/form/EditCampaignScreen';
