export default function createSvg() {
  return { RNSVGSvgViewModule: {}, RNSVGRenderableModule: {} };
}
