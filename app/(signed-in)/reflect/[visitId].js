export { default } from '@/components/reflect/ReflectScreen';
