export { EditItemScreen as default } from '@/components/wedding/ItemScreens';
