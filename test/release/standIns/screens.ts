export default function createScreens() {
  return { RNSModule: {} };
}
