export { default } from '@/components/contacts/ContactsScreen';
