import { StyleSheet } from 'react-native';
import Photo from '@/components/ui/content/Photo';
import { RADIUS } from '@/constants/Layout';

export default function CardImage({ record }) {
  return (
    <Photo
      record={record}
      label="The scanned card"
      size="full"
      fit="contain"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: {
    width: '100%',
    aspectRatio: 3 / 2,
    maxHeight: 280,
    borderRadius: RADIUS.card,
  },
});
