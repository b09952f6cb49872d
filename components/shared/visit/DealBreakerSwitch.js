import SwitchRow from '@/components/ui/controls/SwitchRow';

/** For a con: `{value, onChange}`. */
export default function DealBreakerSwitch({ value, onChange }) {
  return (
    <SwitchRow
      icon="report"
      title="Deal-breaker"
      detail="Shown beside the Fit Score, which it never changes"
      value={Boolean(value)}
      onChange={onChange}
    />
  );
}
