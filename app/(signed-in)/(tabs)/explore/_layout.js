import SectionNavigator from '@/components/shell/SectionNavigator';

const SECTIONS = [
  { id: 'index', label: 'Search' },
  { id: 'map', label: 'Map', usesSwipes: () => true },
];

export default function ExploreTab() {
  return <SectionNavigator title="Explore" sections={SECTIONS} />;
}
