export { default } from '@/components/account/SignUpScreen';
