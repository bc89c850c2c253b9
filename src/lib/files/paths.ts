/** Joins non-empty `segments` to an absolute `directoryPath`. It does not resolve `..`. */
export function joinPath(directoryPath: string, ...segments: string[]): string {
  const path = [directoryPath, ...segments].join('/').replace(/\/{2,}/g, '/');
  return path.length > 1 && path.endsWith('/') ? path.slice(0, -1) : path;
}

export function splitPath(path: string): string[] {
  return path.split('/').filter((segment) => segment !== '');
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** The parent of the root is the root. */
export function getParentPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 1));
}

/** Returns a key that is equal for names or paths that collide on case-insensitive storage. */
export function getCollisionKey(nameOrPath: string): string {
  return nameOrPath.normalize('NFC').toLowerCase();
}

export function isSamePath(firstPath: string, secondPath: string): boolean {
  return getCollisionKey(firstPath) === getCollisionKey(secondPath);
}

/** Returns true when `path` is `directoryPath` or lies below it, ignoring case. */
export function isPathWithin(path: string, directoryPath: string): boolean {
  const prefix = directoryPath === '/' ? '/' : `${directoryPath}/`;
  return getCollisionKey(`${path}/`).startsWith(getCollisionKey(prefix));
}

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function fromFileUri(uri: string): string {
  return joinPath(decodeURIComponent(uri.replace(/^file:\/*/, '/')));
}
