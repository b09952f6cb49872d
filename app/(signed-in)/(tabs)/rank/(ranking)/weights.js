export { default } from '@/components/rank/weights/WeightsScreen';
