import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import Row from '@/components/ui/controls/Row';
import Notice from '@/components/ui/feedback/Notice';

/** A row whose work needs the server. It spins meanwhile, and says why it failed. */
export default function TaskRow({ task, ...props }) {
  const [{ isBusy, failure }, setState] = useState({});
  function run() {
    if (isBusy) return;
    setState({ isBusy: true });
    task().then(
      () => setState({}),
      (error) => setState({ failure: error.message })
    );
  }
  return (
    <>
      <Row
        aria-busy={isBusy}
        trailing={isBusy ? <ActivityIndicator aria-hidden /> : null}
        onPress={run}
        {...props}
      />
      {failure && <Notice tone="error">{failure}</Notice>}
    </>
  );
}
