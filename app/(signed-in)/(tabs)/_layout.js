export { default } from '@/components/navigation/TabNavigator';
