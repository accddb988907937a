// Simulates a radio outage by discarding this process's UDP datagrams in both directions.

import { Socket } from 'node:dgram';

const { emit, send } = Socket.prototype;
let isReachable = true;

Socket.prototype.emit = function (eventName, ...args) {
  return isReachable || eventName !== 'message' ? emit.call(this, eventName, ...args) : false;
};

Socket.prototype.send = function (...args) {
  const callback = args.at(-1);
  if (isReachable) {
    send.apply(this, args);
  } else if (typeof callback === 'function') {
    setImmediate(callback, null);
  }
};

export function setReachable(value) {
  isReachable = value;
}
