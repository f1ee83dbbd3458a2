/** Calls the server as one admin, store or unit. An error answer throws, but for `attempt`. */
export class Api {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  async attempt(method: string, path: string, body?: object): Promise<{ status: number; body: any }> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    return { status: response.status, body: await response.json() };
  }

  get<Answer = any>(path: string): Promise<Answer> {
    return this.call('GET', path);
  }

  post<Answer = any>(path: string, body: object = {}): Promise<Answer> {
    return this.call('POST', path, body);
  }

  patch<Answer = any>(path: string, body: object): Promise<Answer> {
    return this.call('PATCH', path, body);
  }

  upload(name: string, bytes: Uint8Array): Promise<{ url: string }> {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(bytes)]), name);
    return this.post('/files', form);
  }

  private async call(method: string, path: string, body?: object): Promise<any> {
    const answer = await this.attempt(method, path, body);
    if (answer.status >= 400)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }
}
