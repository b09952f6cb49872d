export { default as ErrorBoundary } from '@/components/shell/CrashScreen';
export { default } from '@/components/shell/RootNavigator';
