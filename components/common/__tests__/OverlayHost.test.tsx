import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createTestRuntime, renderWithRuntime } from '@/testing/runtime';

import { Dialog } from '../Dialog';
import { Text } from '../Text';

function renderOpenDialog() {
  const runtime = createTestRuntime();
  const onConfirmPress = jest.fn();
  renderWithRuntime(<Text>Screen</Text>, runtime);
  const dialog = (
    <Dialog title="Delete?" message="This is final." confirmLabel="Delete" onConfirmPress={onConfirmPress} />
  );
  act(() => runtime.overlayStore.getState().openOverlay(dialog));
  return onConfirmPress;
}

it('hides the screen from screen readers while a dialog is open', () => {
  renderOpenDialog();

  expect(screen.queryByText('Screen')).not.toBeOnTheScreen();
});

it('does not confirm on Cancel', () => {
  const onConfirmPress = renderOpenDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.queryByText('Delete?')).not.toBeOnTheScreen();
  expect(onConfirmPress).not.toHaveBeenCalled();
});

it('closes the dialog on the hardware back button', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  renderOpenDialog();

  act(() => void addEventListener.mock.lastCall?.[1]());

  expect(screen.queryByText('Delete?')).not.toBeOnTheScreen();
});
