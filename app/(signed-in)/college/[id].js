export { default } from '@/components/profile/ProfileGate';
