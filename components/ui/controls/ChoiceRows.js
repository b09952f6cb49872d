import { View } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import Row from './Row';

/** A menu of `{id, label, icon?}` in which one is ticked. Paper's radios tell a browser of no state. */
export default function ChoiceRows({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} dataSet={{ menu: true }}>
      {options.map(({ id, label: title, icon }) => (
        <Row
          key={id}
          role="radio"
          aria-checked={id === value}
          icon={icon}
          title={title}
          trailing={
            id === value ? <Icon name="check" size={24} tone="primary" /> : null
          }
          onPress={() => onChange(id)}
        />
      ))}
    </View>
  );
}
