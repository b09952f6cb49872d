export { MaterialIcons } from '@react-native-vector-icons/material-icons';
