// A rough flexbox: enough for `onLayout` and virtualized lists. The browser tests check the real layout.
import {
  type Frame,
  isScreen,
  isText,
  isTextInput,
  type ShadowNode,
  type View,
} from './shadowTree';

const DEFAULT_LINE_HEIGHT = 20;

const heightCache = new WeakMap<ShadowNode, number>();

/** Returns the first of the props `names` that is a number. */
function getLength({ props }: ShadowNode, ...names: string[]) {
  return names.map(name => props[name]).find(each => typeof each === 'number');
}

function getPadding(node: ShadowNode, axis: string, edges: string[]): number {
  return sum(
    edges.map(
      edge =>
        getLength(node, `padding${edge}`, `padding${axis}`, 'padding') ?? 0,
    ),
  );
}

const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);
const isRow = ({ props }: ShadowNode) => props.flexDirection === 'row';
const isFlexible = (node: ShadowNode) =>
  (getLength(node, 'flexGrow', 'flex') ?? 0) > 0;
const isInFlow = (node: ShadowNode) =>
  node.props.position !== 'absolute' &&
  node.props.display !== 'none' &&
  !isScreen(node);
const fillsParent = (node: ShadowNode) =>
  isScreen(node) ||
  node.props.height === '100%' ||
  (node.props.top === 0 && node.props.bottom === 0);

function measureContentHeight(node: ShadowNode): number {
  if (isText(node) || isTextInput(node))
    return getLength(node, 'lineHeight') ?? DEFAULT_LINE_HEIGHT;
  const heights = node.children.filter(isInFlow).map(measureHeight);
  if (isRow(node)) return Math.max(0, ...heights);
  return sum(heights) + heights.length * (getLength(node, 'gap') ?? 0);
}

/** The height of `node` before it grows to fill its parent. */
function measureHeight(node: ShadowNode): number {
  const height =
    heightCache.get(node) ??
    getLength(node, 'height') ??
    Math.max(
      getLength(node, 'minHeight') ?? 0,
      measureContentHeight(node) +
        getPadding(node, 'Vertical', ['Top', 'Bottom']),
    );
  heightCache.set(node, height);
  return height;
}

/** Sets the frame of `node` and its descendants, and adds their views to `views`. */
export function layOutTree(
  node: ShadowNode,
  frame: Frame,
  views: Set<View>,
): void {
  views.add(Object.assign(node.view, { node, frame }));

  const inFlow = node.children.filter(isInFlow);
  const flexible = isRow(node) ? [] : inFlow.filter(isFlexible);
  const fixed = inFlow.filter(child => !flexible.includes(child));
  const freeHeight = Math.max(0, frame.height - sum(fixed.map(measureHeight)));
  const innerWidth = Math.max(
    0,
    frame.width - getPadding(node, 'Horizontal', ['Left', 'Right']),
  );
  const columnCount = isRow(node) ? Math.max(1, inFlow.length) : 1;

  function getHeight(child: ShadowNode): number {
    if (fillsParent(child)) return frame.height;
    return flexible.includes(child)
      ? freeHeight / flexible.length
      : measureHeight(child);
  }

  let y = 0;
  for (const child of node.children) {
    const childFrame = {
      x: 0,
      y: isInFlow(child) ? y : (getLength(child, 'top') ?? 0),
      width: getLength(child, 'width') ?? innerWidth / columnCount,
      height: getLength(child, 'height') ?? getHeight(child),
    };
    child.view.parent = node.view;
    layOutTree(child, childFrame, views);
    if (isInFlow(child) && !isRow(node)) y += childFrame.height;
  }
}
