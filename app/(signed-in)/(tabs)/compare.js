export { default } from '@/components/compare/CompareTab';
