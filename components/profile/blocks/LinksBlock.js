import { StyleSheet } from 'react-native';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import LinkRow from './LinkRow';

export default function LinksBlock({ items }) {
  return (
    <Card style={styles.card}>
      {items.map((item) => (
        <LinkRow key={item.label} {...item} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.tight },
});
