export { default } from '@/components/visits/PastScreen';
