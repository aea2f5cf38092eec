export { SettlementsScreen as default } from '@/components/settlements/SettlementsScreen';
