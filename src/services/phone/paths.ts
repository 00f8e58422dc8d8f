const SCHEME = 'file://';

/** Images and the share sheet read a URI, in which a bare `#`, `?` or `%` would cut a name short. */
export function uriOf(path: string): string {
  return SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs reads a plain path. It strips the scheme itself, but decodes nothing. */
export function pathOf(uriOrPath: string): string {
  return uriOrPath.startsWith(SCHEME)
    ? decodeURIComponent(uriOrPath.slice(SCHEME.length))
    : uriOrPath;
}
