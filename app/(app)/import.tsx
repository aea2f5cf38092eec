export { ImportScreen as default } from '@/components/aiImport/ImportScreen';
