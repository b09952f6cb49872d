import SectionNavigator from '@/components/shell/SectionNavigator';

const SECTIONS = [
  { id: 'index', label: 'Planned' },
  { id: 'past', label: 'Past' },
];

export default function VisitsTab() {
  return <SectionNavigator title="Visits" sections={SECTIONS} />;
}
