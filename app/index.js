export { default } from '@/components/shell/OpeningRedirect';
