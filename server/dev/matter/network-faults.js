// Simulates a faulty network by discarding or delaying this process's UDP datagrams.

import { Socket } from 'node:dgram';

// Without the optional node ids: 14 of headers, 9 of payload and 16 of authentication tag.
const TIMED_REQUEST_BYTES = 39;
const NODE_ID_BYTES = 8;
const NODE_ID_FLAGS = [0b001, 0b100];

const { emit, send } = Socket.prototype;
let isReachable = true;
let firstDelayedMessage = null;
let delayedDirection = null;
const delayedDeliveries = [];

Socket.prototype.emit = function (eventName, ...args) {
  if (eventName !== 'message') {
    return emit.call(this, eventName, ...args);
  }
  const startsDelay = firstDelayedMessage !== null && isTimedRequest(args[0]);
  if (startsDelay && firstDelayedMessage === 'timedRequest') {
    delayedDirection = 'inbound';
  }
  routeDatagram('inbound', () => emit.call(this, eventName, ...args));
  if (startsDelay) {
    delayedDirection = firstDelayedMessage === 'statusResponse' ? 'outbound' : 'inbound';
  }
  return true;
};

Socket.prototype.send = function (...args) {
  if (typeof args.at(-1) === 'function' && (!isReachable || delayedDirection === 'outbound')) {
    setImmediate(args.pop(), null);
    // Without a callback, a failed send would emit an `error` event.
    args.push(() => {});
  }
  routeDatagram('outbound', () => send.apply(this, args));
};

/** The payload is encrypted, so only the length identifies the message. */
function isTimedRequest(datagram) {
  const nodeIdCount = NODE_ID_FLAGS.filter((flag) => datagram[0] & flag).length;
  return datagram.length === TIMED_REQUEST_BYTES + nodeIdCount * NODE_ID_BYTES;
}

function routeDatagram(direction, deliverDatagram) {
  if (direction === delayedDirection) {
    delayedDeliveries.push(deliverDatagram);
  } else if (isReachable) {
    deliverDatagram();
  }
}

export function setReachable(value) {
  isReachable = value;
}

/**
 * Delays one message of the next timed command, and all later datagrams in its direction.
 * `messageName` is `timedRequest`, `statusResponse` or `invokeRequest`.
 */
export function startDelay(messageName) {
  firstDelayedMessage = messageName;
}

export function getDelayedDatagramCount() {
  return delayedDeliveries.length;
}

/** Delivers the delayed datagrams in order. */
export function endDelay() {
  firstDelayedMessage = null;
  delayedDirection = null;
  delayedDeliveries.splice(0).forEach((deliverDatagram) => deliverDatagram());
}
