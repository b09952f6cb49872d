export { default } from '@/components/visits/PlannedScreen';
