export { default } from '@/components/visits/StartScreen';
