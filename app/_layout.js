export { default as ErrorBoundary } from '@/components/navigation/CrashScreen';
export { default } from '@/components/navigation/RootNavigator';
