import { readFileSync } from 'node:fs';
import { fileURLToPath, URL } from 'node:url';
import type WebSocket from 'ws';
import { AppProcess } from '../support/AppProcess.ts';
import { node, os } from '../support/outside.ts';

interface Request {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string; base64?: string; formData?: any[] };
  responseType: 'text' | 'base64';
}

/** NetInfo and React Native's own HTTP and WebSocket modules, over real sockets that reach only loopback. */
export class Network {
  /** Every address that the app has asked for, reached or not. */
  readonly asked: string[] = [];
  private type: 'wifi' | 'cellular' | 'none' = 'wifi';
  private readonly requests = new Map<number, AbortController>();
  private readonly sockets = new Map<number, WebSocket>();

  /** `none` is aeroplane mode. Any change breaks the connections that are open. */
  switchTo(type: Network['type']) {
    this.type = type;
    this.breakConnections();
    AppProcess.current?.emit('netInfo.networkStatusDidChange', this.state());
  }

  modules(app: AppProcess) {
    app.onKill(() => this.breakConnections());
    let lastId = 0;
    const sendRequest = {
      ios: (request: Request, onCreated: (id: number) => void) => {
        onCreated(++lastId);
        void this.send(app, lastId, request);
      },
      android: (
        method: string,
        url: string,
        id: number,
        headers: string[][],
        data: any,
        responseType: any,
      ) =>
        void this.send(app, id, {
          method,
          url,
          headers: Object.fromEntries(headers),
          data,
          responseType,
        }),
    }[os];
    return {
      RNCNetInfo: { configure() {}, getCurrentState: async () => this.state() },
      Networking: {
        sendRequest,
        abortRequest: (id: number) => this.requests.get(id)?.abort(),
      },
      WebSocketModule: {
        connect: (
          url: string,
          _protocols: unknown,
          _options: unknown,
          id: number,
        ) => this.connect(app, id, url),
        send: (text: string, id: number) => this.sockets.get(id)?.send(text),
        close: (code: number, reason: string, id: number) =>
          this.sockets.get(id)?.close(code, reason),
      },
    };
  }

  private state() {
    const isConnected = this.type !== 'none';
    // Only Android knows this itself. Without it, NetInfo probes a URL.
    const reach = os === 'android' && { isInternetReachable: isConnected };
    return { type: this.type, isConnected, details: {}, ...reach };
  }

  private reaches(url: string) {
    this.asked.push(url);
    return this.type !== 'none' && new URL(url).hostname === '127.0.0.1';
  }

  private breakConnections() {
    this.requests.forEach(request => request.abort());
    this.sockets.forEach(socket => socket.terminate());
  }

  private async send(app: AppProcess, id: number, request: Request) {
    const { method, url, data, responseType } = request;
    const controller = new node.AbortController();
    this.requests.set(id, controller);
    // JavaScript learns the request's id only after this call returns.
    await null;
    try {
      if (!this.reaches(url))
        throw new Error('The Internet connection appears to be offline.');
      const response = await node.fetch(url, {
        method,
        headers: headersOf(request),
        body: bodyOf(data),
        signal: controller.signal,
      });
      const body = Buffer.from(await response.arrayBuffer());
      app.emit('didReceiveNetworkResponse', [
        id,
        response.status,
        Object.fromEntries(response.headers),
        url,
      ]);
      app.emit('didReceiveNetworkData', [
        id,
        body.toString(responseType === 'base64' ? 'base64' : 'utf8'),
      ]);
      app.emit('didCompleteNetworkResponse', [id, null]);
    } catch (error: any) {
      app.emit('didCompleteNetworkResponse', [id, error.message, false]);
    }
  }

  private connect(app: AppProcess, id: number, url: string) {
    const fail = () =>
      app.emit('websocketFailed', { id, message: 'Connection lost' });
    if (!this.reaches(url)) return void setImmediate(fail);
    // Both platforms send the socket's own address as its Origin.
    const socket = new node.WebSocket(url, {
      origin: new URL(url).origin.replace('ws', 'http'),
    });
    this.sockets.set(id, socket);
    socket.on('open', () => app.emit('websocketOpen', { id, protocol: '' }));
    socket.on('message', data =>
      app.emit('websocketMessage', { id, type: 'text', data: String(data) }),
    );
    socket.on('error', fail);
    socket.on('close', (code, reason) =>
      code === 1006
        ? fail()
        : app.emit('websocketClosed', { id, code, reason: String(reason) }),
    );
  }
}

function headersOf({ headers, data }: Request) {
  const isType = ([name]: string[]) => name!.toLowerCase() === 'content-type';
  const all = Object.entries(headers);
  const type = all.find(isType)?.[1];
  if (os === 'android' && !type && (data.string ?? data.base64) !== undefined) {
    throw new Error('Payload is set but no content-type header specified');
  }
  if (
    os === 'android' &&
    data.formData &&
    type &&
    !type.startsWith('multipart/')
  ) {
    throw new Error(`multipart != ${type}`);
  }
  // The native side writes a form's type itself, with the boundary.
  return data.formData ? all.filter(header => !isType(header)) : all;
}

function bodyOf({ string, base64, formData }: Request['data']) {
  if (!formData)
    return base64 === undefined ? string : Buffer.from(base64, 'base64');
  const form = new node.FormData();
  for (const { fieldName, uri, type, name, ...part } of formData) {
    if (!uri) form.append(fieldName, part.string);
    else
      form.append(
        fieldName,
        new node.Blob([readFileSync(fileURLToPath(uri))], { type }),
        name,
      );
  }
  return form;
}
