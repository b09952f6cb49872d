import Text from '@/components/ui/content/Text';
import Section from '@/components/ui/layout/Section';
import FirstFew from './FirstFew';

/** A section that shows its first few items, or says `empty`. */
export default function ShortList({ title, action, items, empty, children }) {
  return (
    <Section title={title} action={action}>
      {items.length === 0 && <Text tone="muted">{empty}</Text>}
      <FirstFew label={title} items={items}>
        {children}
      </FirstFew>
    </Section>
  );
}
