export function DevicePanel(): null {
  return null;
}
