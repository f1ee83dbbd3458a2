import { samplePdf } from '../../src/demo/sample-files.ts';
import type { Client } from './client.ts';

export const PDF = samplePdf('Receipt', ['Paid in full']);

export function fileForm(content: Uint8Array = PDF, name = 'receipt.pdf', type = 'application/octet-stream') {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(content)], { type }), name);
  return form;
}

export const upload = (client: Client, content?: Uint8Array, name?: string) =>
  client.post('/files', fileForm(content, name));

export async function download({ url, token }: Client, path: string) {
  const response = await fetch(url + path, { headers: token ? { authorization: `Bearer ${token}` } : {} });
  return {
    status: response.status,
    headers: response.headers,
    content: Buffer.from(await response.arrayBuffer()),
  };
}
