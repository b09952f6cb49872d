export { default } from '@/components/contacts/ScanScreen';
