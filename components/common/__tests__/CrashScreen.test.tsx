import { fireEvent, screen } from '@testing-library/react-native';

import { createTestRuntime, renderWithRuntime } from '@/testing/runtime';

import { CrashScreen } from '../CrashScreen';

const error = new Error('render failed');

it('reports the error', () => {
  const runtime = createTestRuntime();

  renderWithRuntime(<CrashScreen error={error} retry={jest.fn()} />, runtime);

  expect(runtime.services.crashReporter.reportError).toHaveBeenCalledWith(error);
});

it('renders the app again on Retry', () => {
  const retry = jest.fn();
  renderWithRuntime(<CrashScreen error={error} retry={retry} />, createTestRuntime());

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(retry).toHaveBeenCalledTimes(1);
});
