import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';

import { SheetHost } from '../../components/SheetHost';
import { useDevSettings } from '../../devSettings';
import { fakeBilling } from '../fakeBilling';
import { fakeGoogleSignIn } from '../fakeGoogleSignIn';
import { createFakePushGateway } from '../fakePushGateway';
import { createFakeRewardAds } from '../fakeRewardAds';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

async function answerSheet(openSheet, buttonName) {
  let resultPromise;
  await act(async () => void (resultPromise = openSheet()));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: buttonName })));
  return resultPromise;
}

beforeEach(() => {
  jest.useFakeTimers();
  useDevSettings.setState(useDevSettings.getInitialState());
  render(<SheetHost />);
});

it("signs in with the picked account's dev token", async () => {
  expect(await answerSheet(fakeGoogleSignIn.signIn, 'Mio')).toEqual({ type: 'success', idToken: 'dev:Mio' });
});

it('restores the receipt of an earlier purchase', async () => {
  await answerSheet(fakeBilling.purchase, 'Confirm the purchase');

  expect(await fakeBilling.restore()).toEqual({ type: 'restored', receipt: 'dev-receipt:uuid' });
});

it('binds a reward token to the user who loaded the ad', async () => {
  const rewardAds = createFakeRewardAds();
  await rewardAds.load('user-1');

  expect(await answerSheet(rewardAds.show, 'Watch to the end')).toEqual({
    type: 'rewarded',
    rewardToken: 'dev-reward:user-1:uuid',
  });
});

it('remembers a denied push permission', async () => {
  const gateway = createFakePushGateway('http://localhost');
  await answerSheet(gateway.requestPermission, "Don't allow");

  expect(await gateway.requestPermission()).toBe('denied');
});

it("delivers each of this device's pushes once", async () => {
  useDevSettings.setState({ pushPermission: 'granted' });
  const gateway = createFakePushGateway('http://localhost');
  const alert = { title: 'Daikoku', body: 'Full', restAreaId: 'daikoku' };
  const pushes = [
    { ...alert, id: '1', token: await gateway.register() },
    { ...alert, id: '2', token: 'dev-push:other' },
  ];
  jest.spyOn(axios, 'get').mockResolvedValue({ data: { pushes } });
  const handler = jest.fn();

  const unsubscribe = gateway.onReceive(handler);
  await jest.advanceTimersByTimeAsync(5000);
  unsubscribe();

  expect(handler.mock.calls).toEqual([[{ ...alert, isOpened: false }]]);
});
