export { default } from '@/components/list/ListScreen';
