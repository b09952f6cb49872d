import SectionNavigator from '@/components/shell/SectionNavigator';

const SECTIONS = [
  {
    id: '(ranking)',
    label: 'Ranking',
    usesSwipes: (open) => open === 'weights',
  },
  { id: 'compare', label: 'Compare' },
];

export default function RankTab() {
  return <SectionNavigator title="Rank" sections={SECTIONS} />;
}
