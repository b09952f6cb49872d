export { default } from '@/components/shell/SignedInNavigator';
