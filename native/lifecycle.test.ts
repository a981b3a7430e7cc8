import { AppState } from 'react-native';

import { createLifecycleStore } from './lifecycle';

it('reports one departure and one return for inactive, background and active', () => {
  const listener = jest.fn();
  createLifecycleStore().subscribe(({ isForeground }) => listener(isForeground));
  const [, emitStatus] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((status) => emitStatus(status));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
