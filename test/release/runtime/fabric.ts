import { createNoOps, WINDOW } from './device';
import { copyValue, type Host } from './host';
import { findIgnoredProps } from './ignoredProps';
import { layOutTree } from './layout';
import type { Callback } from './realm';
import {
  type Fiber,
  isRawText,
  isScreen,
  isText,
  isTextInput,
  type Props,
  type ShadowNode,
  type View,
} from './shadowTree';

export const ROOT_TAG = 1;

const DEFAULT_PRIORITY = 0;
const DISCRETE_PRIORITY = 1;
const DISCRETE_EVENT = /^top(Touch|Change|Focus|Blur|SubmitEditing)/;

/** The bit masks of the DOM's `compareDocumentPosition`. */
const POSITION = { same: 0, following: 4, ancestor: 10, descendant: 20 };

function createNode(
  view: View,
  props: Props,
  children: ShadowNode[],
): ShadowNode {
  // Worklets passes an object with this key by reference, as it does a native object.
  return Object.assign({ view, props, children }, { REANIMATED_MAGIC_KEY: 1 });
}

function isDescendant(view: View, ancestor: View): boolean {
  if (!view.parent) return false;
  return view.parent === ancestor || isDescendant(view.parent, ancestor);
}

/** React Native's renderer, as a tree of plain objects. */
export class Fabric {
  root = createNode(
    {
      tag: ROOT_TAG,
      name: 'RootView',
      fiber: { pendingProps: null, return: null },
    },
    {},
    [],
  );

  private readonly host: Host;
  private eventHandler: Callback = () => {};
  private eventPriority = DEFAULT_PRIORITY;
  private views = new Set<View>();
  private mountedRoot = this.root;
  private readonly mountedNodes = new WeakMap<View, ShadowNode>();
  private readonly reportedFrames = new WeakMap<View, string>();

  constructor(host: Host) {
    this.host = host;
  }

  dispatchEvent(view: View, type: string, payload: object = {}): void {
    const { loop, realm } = this.host;
    loop.postTask(() => {
      if (DISCRETE_EVENT.test(type)) this.eventPriority = DISCRETE_PRIORITY;
      const event = copyValue({ target: view.tag, ...payload }, realm.JSON);
      this.eventHandler(view.fiber, type, event);
      this.eventPriority = DEFAULT_PRIORITY;
    });
  }

  /** Does what the UI thread does after a commit: checks the changed views and sends their events. */
  mountViews(): void {
    if (this.mountedRoot === this.root) return;
    this.mountedRoot = this.root;
    for (const view of this.layOutViews()) {
      const node = view.node!;
      const previousNode = this.mountedNodes.get(view);
      this.mountedNodes.set(view, node);
      if (node !== previousNode) this.checkNode(node);
      if (node.props.onLayout) this.reportFrame(view);
      if (!previousNode && isScreen(node))
        for (const type of ['topWillAppear', 'topAppear'])
          this.dispatchEvent(view, type);
    }
  }

  private checkNode(node: ShadowNode): void {
    const { name, fiber } = node.view;
    // React Navigation sets aria-hidden on a covered screen, which the native stack hides by itself.
    if (isRawText(node) || isScreen(node)) return;
    // React leaves out of `node.props` any prop that the view does not declare.
    const props = { ...fiber.pendingProps, ...node.props };
    findIgnoredProps(name, props).forEach(this.host.reportFault);
    if (!isText(node) && !isTextInput(node) && node.children.some(isRawText))
      this.host.reportFault(`${name} has a string child outside a <Text>.`);
  }

  private reportFrame(view: View): void {
    const frameJson = JSON.stringify(view.frame);
    if (frameJson === this.reportedFrames.get(view)) return;
    this.reportedFrames.set(view, frameJson);
    this.dispatchEvent(view, 'topLayout', { layout: view.frame });
  }

  /** Returns the views of the last commit, laid out. */
  private layOutViews(): Set<View> {
    if (this.root.view.node !== this.root) {
      const frame = { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height };
      this.views = new Set();
      this.host.loop.runNative(() => layOutTree(this.root, frame, this.views));
    }
    return this.views;
  }

  /** The module behind the measurement and traversal methods of a ref. */
  createDomModule() {
    // React Native refers to the document by its root tag.
    type Reference = ShadowNode | number;
    const getView = (reference: Reference): View => {
      this.layOutViews();
      return (typeof reference === 'number' ? this.root : reference).view;
    };
    const getRect = (node: ShadowNode): number[] => {
      const { x = 0, y = 0, width = 0, height = 0 } = getView(node).frame ?? {};
      return [x, y, width, height];
    };
    return {
      getBoundingClientRect: getRect,
      measure: (node: ShadowNode, callback: Callback) =>
        callback(...getRect(node), 0, 0),
      measureInWindow: (node: ShadowNode, callback: Callback) =>
        callback(...getRect(node)),
      measureLayout(
        node: ShadowNode,
        origin: ShadowNode,
        _onFailure: Callback,
        onSuccess: Callback,
      ) {
        const [x, y, width, height] = getRect(node);
        if (node.view === origin.view) onSuccess(0, 0, width, height);
        else onSuccess(x, y, width, height);
      },
      isConnected: (node: Reference) => this.layOutViews().has(getView(node)),
      getParentNode: (node: Reference) => getView(node).parent?.fiber,
      getChildNodes: (node: Reference) =>
        getView(node).node?.children.map(child => child.view.fiber) ?? [],
      getTagName: (node: ShadowNode) => `RN:${node.view.name}`,
      compareDocumentPosition(node: Reference, otherNode: Reference) {
        const [view, other] = [getView(node), getView(otherNode)];
        if (view === other) return POSITION.same;
        if (isDescendant(other, view)) return POSITION.descendant;
        if (isDescendant(view, other)) return POSITION.ancestor;
        return POSITION.following;
      },
      linkRootNode: (_rootTag: number, fiber: Fiber) => {
        this.root.view.fiber = fiber;
        return this.root;
      },
      setNativeProps() {},
    };
  }

  /** The global `nativeFabricUIManager`, which React's reconciler calls. */
  createUiManager() {
    const { device } = this.host;
    const cloneNode = (
      node: ShadowNode,
      children: ShadowNode[],
      changedProps?: Props,
    ) =>
      createNode(
        node.view,
        changedProps ? { ...node.props, ...changedProps } : node.props,
        children,
      );
    return {
      ...this.createDomModule(),
      ...createNoOps(
        'setIsJSResponder',
        'sendAccessibilityEvent',
        'configureNextLayoutAnimation',
      ),
      createNode(
        tag: number,
        name: string,
        _rootTag: number,
        props: Props | null,
        fiber: Fiber,
      ) {
        const node = createNode({ tag, name, fiber }, props ?? {}, []);
        if (!isRawText(node)) device.counters.viewsCreated++;
        return node;
      },
      cloneNodeWithNewChildren: (node: ShadowNode) => cloneNode(node, []),
      cloneNodeWithNewProps: (node: ShadowNode, props: Props) =>
        cloneNode(node, node.children, props),
      cloneNodeWithNewChildrenAndProps: (node: ShadowNode, props: Props) =>
        cloneNode(node, [], props),
      appendChild: (parent: ShadowNode, child: ShadowNode) =>
        parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (children: ShadowNode[], child: ShadowNode) =>
        children.push(child),
      completeRoot: (_rootTag: number, children: ShadowNode[]) => {
        device.counters.commits++;
        this.root = cloneNode(this.root, children);
      },
      registerEventHandler: (handler: Callback) => {
        this.eventHandler = handler;
      },
      dispatchCommand: ({ view }: ShadowNode, command: string) => {
        if (command === 'focus') this.dispatchEvent(view, 'topFocus');
        if (command === 'blur') this.dispatchEvent(view, 'topBlur');
      },
      findShadowNodeByTag_DEPRECATED: (tag: number) =>
        [...this.layOutViews()].find(view => view.tag === tag)?.node,
      unstable_DefaultEventPriority: DEFAULT_PRIORITY,
      unstable_DiscreteEventPriority: DISCRETE_PRIORITY,
      unstable_ContinuousEventPriority: 2,
      unstable_IdleEventPriority: 3,
      unstable_getCurrentEventPriority: () => this.eventPriority,
    };
  }
}
