export { default } from '@react-native-vector-icons/material-icons';
