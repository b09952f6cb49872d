import Screen from '@/components/navigation/Screen';

export default function Route() {
  return <Screen title="Dashboard" isTab />;
}
