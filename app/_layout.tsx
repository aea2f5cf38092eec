export { RenderErrorBoundary as ErrorBoundary } from '@/components/shell/RecoveryScreen';
export { RootStack as default } from '@/components/shell/RootStack';
