import Tag from '@/components/ui/content/Tag';
import { INTEREST_BY_ID } from '@/core/interest';

export default function InterestTag({ status, style }) {
  const { label, icon } = INTEREST_BY_ID[status];
  return (
    <Tag
      label={label}
      icon={icon}
      tone={status === 'not_interested' ? 'muted' : 'primary'}
      style={style}
    />
  );
}
