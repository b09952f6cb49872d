import ScreenStack from '@/components/shell/ScreenStack';

export const unstable_settings = { anchor: 'index' };

/** The weights unfold in place. They are a route so that Back folds them away. */
export default function RankingSection() {
  return <ScreenStack animation="none" />;
}
