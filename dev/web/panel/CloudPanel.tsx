export function CloudPanel(): null {
  return null;
}
