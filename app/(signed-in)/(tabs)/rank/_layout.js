import SectionNavigator from '@/components/navigation/SectionNavigator';

const SECTIONS = [
  { id: '(ranking)', label: 'Ranking' },
  { id: 'compare', label: 'Compare' },
];

export default function RankTab() {
  return <SectionNavigator title="Rank" sections={SECTIONS} />;
}
