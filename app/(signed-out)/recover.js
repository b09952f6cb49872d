export { default } from '@/components/account/RecoverScreen';
