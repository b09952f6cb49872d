import Button from '@/components/ui/controls/Button';

export default function ProviderButton({ provider, ...props }) {
  return (
    <Button mode="outlined" {...props}>
      {`Continue with ${provider.name}`}
    </Button>
  );
}
