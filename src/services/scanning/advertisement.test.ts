import { parseDiscriminator } from './advertisement';

const MATTER_SERVICE_UUID = '0000fff6-0000-1000-8000-00805f9b34fb';

test.each([
  ['AAwL8f8BgAA=', 2828],
  ['AAAP8f8BgAA=', 3840],
  // The advertisement version occupies the 4 bits above the discriminator.
  ['AAAf8f8BgAA=', 3840],
])('the service data %s has the discriminator %d', (serviceData, expectedDiscriminator) => {
  expect(parseDiscriminator({ [MATTER_SERVICE_UUID]: serviceData })).toBe(expectedDiscriminator);
});

test.each([
  ['no service data', null],
  ['another service', { '0000fe2c-0000-1000-8000-00805f9b34fb': 'AAwL8f8BgAA=' }],
  ['another opcode', { [MATTER_SERVICE_UUID]: 'AQwL8f8BgAA=' }],
  ['truncated data', { [MATTER_SERVICE_UUID]: 'AAwL' }],
])('an advertisement with %s is ignored', (_description, serviceData) => {
  expect(parseDiscriminator(serviceData)).toBeNull();
});
