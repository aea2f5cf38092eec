export { WeddingScreen as default } from '@/components/wedding/WeddingScreen';
