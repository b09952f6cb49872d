export { SignedOutGate as default } from '@/components/shell/AccountGates';
