let codes: readonly string[] | undefined;

/** The ISO 4217 codes. For Node and browsers only: phones lack `Intl.supportedValuesOf`, and submit nothing. */
export function currencyCodes(): readonly string[] {
  return (codes ??= Intl.supportedValuesOf('currency'));
}
