import ErrorState from '@/components/ui/feedback/ErrorState';
import AppFrame from './AppFrame';

/** The router's error boundary. It stands outside the app's own frame. */
export default function CrashScreen({ retry }) {
  return (
    <AppFrame>
      <ErrorState
        message="Your notes and photos are safe on this device."
        onRetry={retry}
      />
    </AppFrame>
  );
}
