import { randomUUID } from 'expo-crypto';
import { presetServer } from './api/presetServer';
import { createRuntime } from './createRuntime';
import { queueKinds } from './queueKinds';
import { createDevice } from './vault/device';

export const runtime = createRuntime({
  device: createDevice(),
  kinds: queueKinds,
  newId: () => randomUUID(),
  defaultServer: presetServer.address,
  allowPlainHttp: __DEV__,
});
