import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestRuntime, renderWithRuntime } from '@/testing/runtime';

import { Notice } from '../Notice';
import { TextField } from '../TextField';

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceMock.mockClear());

it('announces a failure', () => {
  renderWithRuntime(<Notice tone="danger" message="Not sent" />, createTestRuntime());

  expect(announceMock.mock.calls).toEqual([['Not sent']]);
});

it('does not announce a hint', () => {
  renderWithRuntime(<Notice tone="neutral" message="Sorted by name" />, createTestRuntime());

  expect(announceMock).not.toHaveBeenCalled();
});

it("announces a field's error", () => {
  renderWithRuntime(<TextField label="Nickname" value="M" error="Too short" />, createTestRuntime());

  expect(announceMock.mock.calls).toEqual([['Too short']]);
});

it('announces an error toast once', () => {
  const runtime = createTestRuntime();
  renderWithRuntime(<></>, runtime);

  act(() => runtime.toastStore.getState().showToast({ type: 'error', message: 'Not saved' }));

  expect(announceMock.mock.calls).toEqual([['Not saved']]);
});
