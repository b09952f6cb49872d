export { default } from '@/components/family/FamilyScreen';
