export { default } from '@/components/navigation/SignedInNavigator';
