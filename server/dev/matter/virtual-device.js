// Runs one virtual Matter device: node virtual-device.js OPTIONS_JSON
// The first line of stdout holds its pairing codes. Each JSON request on stdin gets one line in reply.

/* eslint import/no-unresolved: [error, { ignore: ["^@matter/"] }] -- only test:matter installs them */
import { Endpoint, Environment, Logger, LogLevel, ServerNode, VendorId } from '@matter/main';
import { OnOffPlugInUnitDevice } from '@matter/main/devices/on-off-plug-in-unit';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';

import * as networkFaults from './network-faults.js';
import { createLockEndpoint, createLockOperations } from './virtual-lock.js';

const TEST_VENDOR_ID = VendorId(0xfff1);

const { type, serialNumber, port, passcode, discriminator, storageDirectory } = JSON.parse(process.argv[2]);

Logger.level = LogLevel.NOTICE;
Logger.destinations.default.write = (text) => console.error(text);
Environment.default.vars.set('storage.path', storageDirectory);

// By default, Matter Server retransmits for longer to a node that uses Wi-Fi or accepts TCP.
// matter.js logs that it ignores `network.interface`, but applies it.
for (const interfaceName of Object.keys(networkInterfaces())) {
  Environment.default.vars.set(`network.interface.${interfaceName}.type`, 'WiFi');
}
const node = await ServerNode.create({
  id: type,
  network: { port, tcp: true },
  commissioning: { passcode, discriminator },
  basicInformation: { vendorId: TEST_VENDOR_ID, productId: 0x8001, serialNumber },
});
const endpoint = type === 'lock' ? createLockEndpoint() : new Endpoint(OnOffPlugInUnitDevice, { id: type });
await node.add(endpoint);
// The node restarts with factory settings after it leaves its last fabric.
let isFactoryNew = false;
node.lifecycle.online.on(() => {
  isFactoryNew = !node.lifecycle.isCommissioned;
});
node.lifecycle.commissioned.on(() => {
  isFactoryNew = false;
});
await node.start();

const operations = {
  ...networkFaults,
  isFactoryNew: () => isFactoryNew,
  setState: (state) => endpoint.set(state),
  ...(type === 'lock' ? createLockOperations(endpoint) : { getPower: () => endpoint.state.onOff.onOff }),
};

console.log(JSON.stringify(node.state.commissioning.pairingCodes));
for await (const line of createInterface({ input: process.stdin })) {
  const { operation, argument } = JSON.parse(line);
  console.log(JSON.stringify((await operations[operation](argument)) ?? null));
}
process.exit();
