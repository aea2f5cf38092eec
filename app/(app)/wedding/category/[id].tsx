export { EditCategoryScreen as default } from '@/components/wedding/CategoryScreens';
