import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { http } from '@/services/api/transport';

export interface SeenRequest {
  route: string;
  url: string;
  params: any;
  body: any;
  token: string | undefined;
  key: string | undefined;
}

class Refusal {
  constructor(
    readonly status: number,
    readonly data: object,
  ) {}
}

/** Return it from a responder for an error answer. */
export function refusal(status: number, code: string, message = code, fields?: Record<string, string>) {
  return new Refusal(status, { code, message, fields });
}

/** Return it from a responder for a request that gets no reply. */
export const NO_REPLY = Symbol('no reply');

const responders = new Map<string, (request: SeenRequest) => unknown>();

/** Answers the app's requests in process. A route with no responder gives 404. */
export const httpStandIn = {
  reachable: true,
  requests: [] as SeenRequest[],
  /** For example `on('GET /me', () => profile)`. */
  on(route: string, respond: (request: SeenRequest) => unknown) {
    responders.set(route, respond);
  },
  sent: (route: string): SeenRequest[] => httpStandIn.requests.filter((request) => request.route === route),
  reset() {
    responders.clear();
    httpStandIn.reachable = true;
    httpStandIn.requests = [];
  },
};

http.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
  const request: SeenRequest = {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    url: `${config.baseURL}${config.url}`,
    params: config.params,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    key: config.headers.get('Idempotency-Key')?.toString(),
  };
  httpStandIn.requests.push(request);
  const respond = responders.get(request.route) ?? (() => refusal(404, 'not_found', `No ${request.route}`));
  const answer = httpStandIn.reachable ? await respond(request) : NO_REPLY;

  if (answer === NO_REPLY) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const headers = { 'content-type': answer instanceof ArrayBuffer ? 'image/webp' : 'application/json' };
  const response = { status: 200, statusText: '', headers, config, data: answer };
  if (answer instanceof Refusal)
    throw new AxiosError('Refused', undefined, config, {}, { ...response, ...answer });
  return response;
};
