export { redirectSystemPath } from '@/lib/domain/aiImport/shareLink';
