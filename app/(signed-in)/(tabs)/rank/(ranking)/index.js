export { default } from '@/components/rank/RankScreen';
