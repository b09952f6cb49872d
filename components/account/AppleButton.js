export { default } from './ProviderButton';
