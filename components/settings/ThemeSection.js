import ChipGroup from '@/components/ui/controls/ChipGroup';
import Section from '@/components/ui/layout/Section';
import { setPreference, usePreferences } from '@/stores/preferences';

const CHOICES = [
  { id: 'system', label: 'Automatic' },
  { id: 'light', label: 'Light' },
  { id: 'dark', label: 'Dark' },
];

export default function ThemeSection() {
  const theme = usePreferences((state) => state.theme);
  return (
    <Section title="Theme">
      <ChipGroup
        label="Theme"
        options={CHOICES}
        value={theme}
        onChange={(id) => setPreference('theme', id)}
      />
    </Section>
  );
}
