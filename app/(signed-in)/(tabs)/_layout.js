export { default } from '@/components/shell/TabNavigator';
