import { useRuntime } from '@/context/RuntimeContext';

/** Returns the function that opens the app's page in the system settings. */
export function useOpenSystemSettings(): () => void {
  const { services, runInBackground } = useRuntime();
  return () => runInBackground(services.systemSettings.open());
}
