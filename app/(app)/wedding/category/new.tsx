export { NewCategoryScreen as default } from '@/components/wedding/CategoryScreens';
