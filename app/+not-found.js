export { default } from '@/components/navigation/NotFoundScreen';
