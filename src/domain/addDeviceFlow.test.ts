import {
  canGoBack,
  createBindingRequest,
  hasUnsentEntries,
  INITIAL_FLOW_STATE,
  reduceFlow,
} from './addDeviceFlow';

const WIFI = { wifiSsid: ' Flat ', wifiPassword: ' secret ' };
const GO_BACK = { type: 'goBack' };

function applyActions(state, ...actions) {
  return actions.reduce(reduceFlow, state);
}

function createBindingUpdate(fields) {
  return {
    type: 'updateBinding',
    binding: { id: 'lock-1', stage: 'connecting', deviceId: null, error: null, ...fields },
  };
}

const wifiState = applyActions(
  INITIAL_FLOW_STATE,
  { type: 'selectType', deviceType: 'switch' },
  { type: 'editCode', typedCode: '3497-011-2332' },
  { type: 'acceptCode', setupCode: '3497-011-2332' },
  ...Object.entries(WIFI).map(([field, value]) => ({ type: 'editWifi', field, value })),
);
const runningState = applyActions(wifiState, { type: 'startBinding', options: {} });
const boundState = applyActions(runningState, createBindingUpdate({ deviceId: 'lock-1' }));

test('going back to the first step keeps every entry', () => {
  expect(applyActions(wifiState, GO_BACK, GO_BACK)).toEqual({ ...wifiState, step: 'type' });
});

test.each([
  ['while the binding runs', runningState],
  ['once the device exists', boundState],
])('there is no previous step and nothing to discard %s', (_description, state) => {
  expect([canGoBack(state), hasUnsentEntries(state)]).toEqual([false, false]);
});

test('going back from a failure returns to the filled Wi-Fi form', () => {
  const state = applyActions(runningState, createBindingUpdate({ error: { code: 'timeout' } }), GO_BACK);

  expect(state).toMatchObject({ step: 'wifi', failure: null, wifi: WIFI, pendingBindingId: null });
});

test.each([
  ['wrong_wifi_password', 'wifiPassword'],
  ['network_not_found', 'wifiSsid'],
  ['wifi_required', 'wifiSsid'],
])('%s returns to the Wi-Fi form with an error for %s', (code, expectedField) => {
  const state = applyActions(runningState, createBindingUpdate({ error: { code } }));

  expect([state.step, Object.keys(state.wifiErrors)]).toEqual(['wifi', [expectedField]]);
});

test('a late binding update does not reopen a finished step', () => {
  const state = applyActions(
    boundState,
    { type: 'finishNaming' },
    createBindingUpdate({ deviceId: 'lock-1' }),
  );

  expect(state.step).toBe('success');
});

test('the request holds the Wi-Fi entries untrimmed', () => {
  expect(createBindingRequest(wifiState)).toMatchObject(WIFI);
});

test('skipping Wi-Fi omits the entries that were typed', () => {
  expect(createBindingRequest({ ...wifiState, isWifiSkipped: true })).toEqual({
    type: 'switch',
    setupCode: '3497-011-2332',
  });
});

test('adding another device keeps the Wi-Fi entries and clears the code', () => {
  expect(applyActions(boundState, { type: 'restartFlow' })).toEqual({ ...INITIAL_FLOW_STATE, wifi: WIFI });
});
