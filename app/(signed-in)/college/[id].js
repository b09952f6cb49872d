export { default } from '@/components/premium/ProfileGate';
