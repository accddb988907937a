import { createHome, createRoom, createUser } from './factories';

/** The return value of a route handler that refuses the request. */
export class ErrorReply {
  constructor(
    readonly status: number,
    readonly body: { code: string; message: string; fields?: Record<string, string> },
  ) {}
}

export class FakeSocket {
  sentMessages = [];
  onopen;
  onmessage;
  onclose;

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {}

  receiveMessage(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

/** Serves the snapshot from its fields and other routes from scripted replies. Any other route is a 404. */
export class FakeServer {
  user = createUser();
  homes = [createHome()];
  rooms = [createRoom()];
  devices = [];
  isReachable = true;
  socket: FakeSocket;
  private requests = [];
  private handlers = new Map();

  constructor(snapshot = {}) {
    Object.assign(this, snapshot);
    this.setReply('GET /me', () => this.user);
    this.setReply('GET /homes', () => ({ items: this.homes }));
    for (const id of ['home-1', 'home-2']) {
      this.setReply(`GET /homes/${id}/rooms`, () => ({
        items: this.rooms.filter(({ homeId }) => homeId === id),
      }));
      this.setReply(`GET /homes/${id}/devices`, () => ({
        items: this.devices.filter(({ homeId }) => homeId === id),
      }));
    }
  }

  /** `reply` is a body, an ErrorReply, a promise of one, or a function of `{ body, query }` that returns one. */
  setReply(route: string, reply: unknown) {
    this.handlers.set(route, typeof reply === 'function' ? reply : () => reply);
    return this;
  }

  /** Holds back the replies of `route` until the returned function is called. */
  deferReply(route: string) {
    const handler = this.handlers.get(route);
    let sendReply: () => void;
    const promise = new Promise<void>((resolve) => (sendReply = resolve));
    this.setReply(route, (request) => promise.then(() => handler(request)));
    return sendReply;
  }

  /** Returns the `{ body, query, headers }` of each request to a route such as "POST /homes". */
  getRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  fetch = async (request: Request, { signal }) => {
    const url = new URL(request.url);
    const text = await request.text();
    const route = `${request.method} ${url.pathname}`;
    const recordedRequest = {
      route,
      body: text && JSON.parse(text),
      query: url.searchParams,
      headers: request.headers,
    };
    this.requests.push(recordedRequest);
    if (!this.isReachable) throw new TypeError('Network request failed');

    const handler =
      this.handlers.get(route) ??
      (() => new ErrorReply(404, { code: 'not_found', message: `No reply for ${route}` }));
    const abortPromise = new Promise((_, reject) => signal.addEventListener('abort', reject));
    const reply = await Promise.race([handler(recordedRequest), abortPromise]);
    if (reply instanceof Response) return reply;
    if (reply instanceof ErrorReply)
      return new Response(JSON.stringify(reply.body), { status: reply.status });
    return new Response(JSON.stringify(reply));
  };

  createSocket = () => {
    const socket = (this.socket = new FakeSocket());
    setTimeout(() => {
      if (!this.isReachable) return socket.onclose?.({ code: 1006 });
      socket.onopen?.();
      socket.receiveMessage({ type: 'ready', serverTime: new Date().toISOString() });
    });
    return socket;
  };
}
