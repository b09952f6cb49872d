import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import Tag from '@/components/ui/content/Tag';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Row from '@/components/ui/controls/Row';
import Sheet from '@/components/ui/overlays/Sheet';
import { PRIORITY_COUNT } from '@/core/ranking/weights';
import { ordinal } from '@/core/ranking/wording';
import { useCategories } from '@/hooks/records/useCategories';

/** A quick start: the three categories that matter most, in order. */
export default function PrioritiesSheet({ visible, onPick, onClose }) {
  const [picked, setPicked] = useState([]);
  const { all } = useCategories();
  const left = PRIORITY_COUNT - picked.length;

  const toggle = (id) =>
    setPicked(
      picked.includes(id)
        ? picked.filter((other) => other !== id)
        : // With three picked, a new pick takes the last one's place.
          [...picked.slice(0, PRIORITY_COUNT - 1), id]
    );

  return (
    <Sheet
      visible={visible}
      title="What matters most?"
      onClose={onClose}
      footer={
        <Button disabled={left > 0} onPress={() => onPick(picked)}>
          {left > 0 ? `Pick ${left} more` : 'Set my weights'}
        </Button>
      }
    >
      <Text variant="bodyMedium" tone="muted">
        Pick three, the most important first. They’ll count at least twice as
        much as the rest, and you can fine-tune after.
      </Text>
      <View role="group" aria-label="Your top three">
        {all.map(({ id, label, icon, covers }) => {
          const position = picked.indexOf(id) + 1;
          return (
            <Row
              key={id}
              role="checkbox"
              aria-checked={position > 0}
              icon={icon}
              title={label}
              detail={covers}
              trailing={
                position > 0 ? (
                  <Tag
                    label={ordinal(position)}
                    icon="check"
                    tone="primary"
                    style={styles.position}
                  />
                ) : (
                  <Icon name="add-circle-outline" size={24} />
                )
              }
              onPress={() => toggle(id)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ position: { alignSelf: 'center' } });
