import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { en } from '@/locales/en';
import { ja } from '@/locales/ja';
import { createUser } from '@/testing/fixtures';
import { pressButton } from '@/testing/queries';
import { createTestRuntime, renderWithRuntime } from '@/testing/runtime';

import { AboutScreen } from '../AboutScreen';
import { CommunityRulesScreen } from '../CommunityRulesScreen';
import { PrivacyNoticeScreen } from '../PrivacyNoticeScreen';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

it.each([
  ['rules', 'en', CommunityRulesScreen],
  ['rules', 'ja', CommunityRulesScreen],
  ['privacy', 'en', PrivacyNoticeScreen],
  ['privacy', 'ja', PrivacyNoticeScreen],
] as const)('shows every paragraph of %s in %s', (documentName, language, DocumentScreen) => {
  const runtime = createTestRuntime();
  runtime.settingsStore.setState({ language });

  renderWithRuntime(<DocumentScreen />, runtime);

  const paragraphs = Object.values({ en, ja }[language].legal[documentName].sections).flatMap(({ items }) => items);
  for (const paragraph of paragraphs) expect(screen.getByText(paragraph)).toBeOnTheScreen();
});

it('lets a member copy their id', () => {
  const user = createUser();

  renderWithRuntime(<AboutScreen />, createTestRuntime({ user }));

  expect(screen.getByText(user.id)).toHaveProp('selectable', true);
});

it('writes to the configured address', async () => {
  jest.mocked(openURL).mockResolvedValue(true);
  renderWithRuntime(<AboutScreen />, createTestRuntime());

  await pressButton('Write an email');

  expect(openURL).toHaveBeenCalledWith('mailto:support@aiteru.example');
});

it('says so when the phone has no mail app', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('no handler for mailto:'));
  renderWithRuntime(<AboutScreen />, createTestRuntime());

  await pressButton('Write an email');

  expect(await screen.findByText(/No mail app/)).toBeOnTheScreen();
});
