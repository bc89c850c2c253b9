/** expo-router decodes a parameter once more than it encodes it, which would alter `a%20b.zip`. */
export function escapeRouteParameter(value: string): string {
  return encodeURIComponent(value);
}
