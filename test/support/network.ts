import axios, {
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

type Request = InternalAxiosRequestConfig;
/** Stands between a device and the server for one call. `send` really makes the call. */
export type Fault = (
  send: () => Promise<AxiosResponse>,
  request: Request,
) => Promise<AxiosResponse>;

export const loseRequest: Fault = () =>
  Promise.reject(new Error('The request was lost.'));

export const loseAnswer: Fault = async send => {
  await send();
  throw new Error('The answer was lost.');
};

export const deliverTwice: Fault = send => send().then(send);

/** Something else answers, and the server hears nothing. */
export const answerWith =
  (
    status: number,
    data: unknown,
    type = 'application/json',
    headers = {},
  ): Fault =>
  async (_send, config) => ({
    status,
    statusText: '',
    data: typeof data === 'string' ? data : JSON.stringify(data),
    headers: { 'content-type': type, ...headers },
    config,
  });

const http = axios.getAdapter('http');

/** One device's way to the server. Pass `network.client` as the `client` option of `openDevice`. */
export class Network {
  /** The path of each call that the device has made. */
  readonly paths: string[] = [];
  /** Hears each answer that the server gives, whether or not it arrives. */
  onAnswer?: (request: Request, response: AxiosResponse) => void;
  readonly client = {
    http: { adapter: (request: Request) => this.carry(request) },
  };
  private faults: { path: string; fault: Fault }[] = [];

  /** The next calls whose path starts so meet these faults, one each. */
  next(path: string, ...faults: Fault[]) {
    this.faults.push(...faults.map(fault => ({ path, fault })));
  }

  mend() {
    this.faults = [];
  }

  private carry(request: Request) {
    this.paths.push(request.url!);
    // Compression saves nothing on loopback.
    request.headers.set('Accept-Encoding', 'identity');
    const send = async () => {
      const response = await http(request);
      this.onAnswer?.(request, response);
      return response;
    };
    const index = this.faults.findIndex(({ path }) =>
      request.url!.startsWith(path),
    );
    return index < 0
      ? send()
      : this.faults.splice(index, 1)[0].fault(send, request);
  }
}
