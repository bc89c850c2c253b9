const ESCAPE_RUNS = { '%': /(%[0-9a-f]{2})+/gi, '=': /(=[0-9a-f]{2})+/gi };

/**
 * Decodes the `%D9%85` of a URI or the `=D9=85` of quoted-printable text. A `marker` without two
 * hexadecimal digits, as in `50% off`, stays as it is.
 */
export function decodeHexEscapes(text: string, marker: '%' | '=', decoder: TextDecoder): string {
  return text.replace(ESCAPE_RUNS[marker], (run) => {
    const hexBytes = run.slice(1).split(marker);
    return decoder.decode(Uint8Array.from(hexBytes, (hexByte) => parseInt(hexByte, 16)));
  });
}
