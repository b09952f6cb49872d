import { StyleSheet } from 'react-native';
import Button from '@/components/ui/controls/Button';
import { SPACE } from '@/constants/Layout';
import { useCanEdit } from '@/hooks/account/useUser';
import { useListChoice } from './useBenchmark';

export default function BenchmarkSwitch({ college }) {
  const { isPossible, isOn, choose } = useListChoice(college);
  const list = useCanEdit() ? 'my list' : 'my student’s list';
  return isPossible ? (
    <Button
      mode="text"
      compact
      icon="swap-horiz"
      onPress={() => choose(!isOn)}
      style={styles.button}
    >
      Compare with {isOn ? 'similar colleges' : list}
    </Button>
  ) : null;
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    marginVertical: -SPACE.gap,
  },
});
