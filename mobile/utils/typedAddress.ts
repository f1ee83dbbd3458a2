const ADDRESS =
  /^(?:(https?):\/\/)?([a-z0-9][a-z0-9.-]*|\[[0-9a-f:]+\])(?::(\d{1,5}))?(?:\/(?:app(?:\/.*)?)?)?$/;
const HIGHEST_PORT = 65_535;

/**
 * The origin meant by a typed or pasted server address, or null when it is not one. Without a scheme it
 * is HTTPS, so that tokens travel unencrypted only where someone wrote `http://`.
 */
export function readTypedAddress(text: string): string | null {
  const parts = ADDRESS.exec(text.normalize('NFKC').trim().toLowerCase());
  if (!parts) return null;
  const [, scheme = 'https', host, port] = parts;
  if (port && Number(port) > HIGHEST_PORT) return null;
  return `${scheme}://${host}${port ? `:${port}` : ''}`;
}
