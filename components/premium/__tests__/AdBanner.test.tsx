import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createUser } from '@/testing/fixtures';
import { createTestRuntime, renderWithRuntime } from '@/testing/runtime';

import { AdBanner } from '../AdBanner';

function renderBanner(user?) {
  const bannerAds = { Banner: () => <Text>Ad</Text> };
  renderWithRuntime(<AdBanner />, createTestRuntime({ user, services: { bannerAds } }));
}

it("shows the vendor's banner to a guest", () => {
  renderBanner();

  expect(screen.getByText('Ad')).toBeOnTheScreen();
});

it('shows no banner to a premium member', () => {
  renderBanner(createUser({ subscriptionActive: true }));

  expect(screen.queryByText('Ad')).toBeNull();
});

it('drops its margins when the ad disappears', () => {
  renderBanner();
  const container = screen.getByTestId('ad-banner');
  fireEvent(container, 'layout', { nativeEvent: { layout: { height: 50 } } });
  expect(container).toHaveStyle({ marginVertical: 8 });

  fireEvent(container, 'layout', { nativeEvent: { layout: { height: 0 } } });

  expect(container).not.toHaveStyle({ marginVertical: 8 });
});
