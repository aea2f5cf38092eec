export { StarterTasksScreen as default } from '@/components/wedding/StarterTasksScreen';
