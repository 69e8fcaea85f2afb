import { redirectSystemPath } from '@/app/+native-intent';

jest.mock('expo-application', () => ({ applicationId: 'app.aiteru' }));

const redirectUrl = 'app.aiteru:/oauthredirect?code=authorization-code';

it("stays on the current screen for Google's redirect", () => {
  expect(redirectSystemPath({ path: redirectUrl, initial: false })).toBeNull();
});

it("opens the list when Google's redirect launches the app", () => {
  expect(redirectSystemPath({ path: redirectUrl, initial: true })).toBe('/');
});

it('keeps a link to a rest area', () => {
  const path = 'aiteru://rest-areas/daikoku';

  expect(redirectSystemPath({ path, initial: true })).toBe(path);
});
