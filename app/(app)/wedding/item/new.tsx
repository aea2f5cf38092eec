export { NewItemScreen as default } from '@/components/wedding/ItemScreens';
