export { default } from '@/components/visits/VisitScreen';
