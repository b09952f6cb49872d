export { default } from '@/components/navigation/OpeningRedirect';
