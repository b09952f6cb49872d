export { SignedOutGate as default } from '@/components/navigation/AccountGates';
