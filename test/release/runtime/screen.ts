// Reads the view tree as a screen reader does.
import {
  type Fiber,
  isRawText,
  isScreen,
  isScrollView,
  isSwitch,
  isText,
  isTextInput,
  type ShadowNode,
} from './shadowTree';

/** A whole label, or a pattern that occurs in it. */
export type Label = string | RegExp;

export interface RouteCoverage {
  declared: Set<string>;
  visited: Set<string>;
}

/** What React Navigation passes to a screen component. */
interface ScreenProps {
  route?: { name: string };
  navigation?: { getState(): { routeNames: string[] } };
}

const INACTIVE_SCREEN = 0;

function isHidden({ props }: ShadowNode): boolean {
  return (
    props.display === 'none' ||
    props.activityState === INACTIVE_SCREEN ||
    props.importantForAccessibility === 'no-hide-descendants' ||
    props.accessibilityElementsHidden === true
  );
}

function getVisibleChildren({ view, children }: ShadowNode): ShadowNode[] {
  const uncovered =
    view.name === 'RNSScreenStack'
      ? children.filter(isScreen).slice(-1)
      : children;
  return uncovered.filter(child => !isHidden(child));
}

/** Returns `node` and its visible descendants, from back to front. */
export function listVisibleNodes(
  node: ShadowNode,
  nodes: ShadowNode[] = [],
): ShadowNode[] {
  nodes.push(node);
  for (const child of getVisibleChildren(node)) listVisibleNodes(child, nodes);
  return nodes;
}

export function getLabel(node: ShadowNode): string {
  if (isRawText(node)) return String(node.props.text);
  if (node.props.accessibilityLabel)
    return String(node.props.accessibilityLabel);
  return getVisibleChildren(node)
    .map(getLabel)
    .filter(Boolean)
    .join(isText(node) ? '' : ' ');
}

export function matchesLabel(node: ShadowNode, label: Label): boolean {
  const actual = getLabel(node).trim();
  return typeof label === 'string' ? actual === label : label.test(actual);
}

export function isLabelled(node: ShadowNode): boolean {
  return isText(node) || Boolean(node.props.accessibilityLabel);
}

export function isButton(node: ShadowNode): boolean {
  if (isTextInput(node) || isScrollView(node)) return false;
  const reactProps = node.view.fiber.pendingProps;
  return isSwitch(node) || Boolean(reactProps?.onResponderRelease);
}

export function isEnabled({ props }: ShadowNode): boolean {
  const state = props.accessibilityState as { disabled?: boolean } | undefined;
  return !state?.disabled;
}

/** Lists the texts, `[buttons]` and `<fields: values>` under `node`. */
export function describeNodes(node: ShadowNode): string[] {
  if (isTextInput(node))
    return [`<${getLabel(node)}: ${node.props.text ?? ''}>`];
  if (isButton(node) && listVisibleNodes(node).filter(isButton).length === 1)
    return [`[${getLabel(node)}]${isEnabled(node) ? '' : ' (disabled)'}`];
  if (isText(node)) return [getLabel(node)];
  const lines = getVisibleChildren(node).flatMap(describeNodes);
  return isLabelled(node) ? [getLabel(node), ...lines] : lines;
}

/** Adds to `coverage` the routes that are visible under `root`, and all routes of their navigators. */
export function recordRoutes(root: ShadowNode, coverage: RouteCoverage): void {
  const ancestors = new Set<Fiber>();
  for (const { view } of listVisibleNodes(root).filter(isText)) {
    let fiber: Fiber | null = view.fiber;
    for (; fiber && !ancestors.has(fiber); fiber = fiber.return)
      ancestors.add(fiber);
  }
  for (const { pendingProps } of ancestors) {
    const { route, navigation }: ScreenProps = pendingProps ?? {};
    if (!route || !navigation) continue;
    coverage.visited.add(route.name);
    for (const name of navigation.getState().routeNames)
      coverage.declared.add(name);
  }
}
