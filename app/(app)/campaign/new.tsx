export { NewCampaignScreen as default } from '@/components/campaign/form/NewCampaignScreen';
