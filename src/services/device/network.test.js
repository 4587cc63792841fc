import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('a phone without a connection', () => {
  let listener;

  async function setAppState(appState) {
    const [, handleChange] = AppState.addEventListener.mock.lastCall;
    AppState.currentState = appState;
    handleChange(appState);
  }

  beforeEach(() => {
    NetInfo.refresh.mockResolvedValue({ isConnected: false });
    listener = jest.fn();
    createNetwork().subscribe(listener);
  });

  it('counts as connected in the background', async () => {
    await setAppState('background');

    expect(listener).toHaveBeenLastCalledWith(true);
  });

  it('counts as disconnected on returning to the foreground', async () => {
    await setAppState('active');

    expect(listener).toHaveBeenLastCalledWith(false);
  });
});
