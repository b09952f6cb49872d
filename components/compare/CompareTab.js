import Screen from '@/components/frame/Screen';
import CompareScreen from './CompareScreen';

/** A parent's Compare is a tab of its own. A student's is a section of Rank. */
export default function CompareTab() {
  return (
    <Screen title="Compare" isTab>
      <CompareScreen />
    </Screen>
  );
}
