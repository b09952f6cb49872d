import SectionNavigator from '@/components/shell/SectionNavigator';

const SECTIONS = [
  { id: 'index', label: 'Colleges', usesSwipes: () => true },
  { id: 'contacts', label: 'Contacts' },
];

export default function ListTab() {
  return <SectionNavigator title="List" sections={SECTIONS} />;
}
