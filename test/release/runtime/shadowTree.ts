export type Props = Record<string, unknown>;

/** The fields of React's fiber that the runtime reads. */
export interface Fiber {
  pendingProps: Props | null;
  return: Fiber | null;
}

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The identity of a native view, shared by all revisions of its node. */
export interface View {
  tag: number;
  name: string;
  fiber: Fiber;
  /** The latest committed revision. */
  node?: ShadowNode;
  parent?: View;
  frame?: Frame;
}

/** One revision of a view. Its `props` have the style flattened into them. */
export interface ShadowNode {
  view: View;
  props: Props;
  children: ShadowNode[];
}

export const isRawText = ({ view }: ShadowNode) => view.name === 'RCTRawText';
export const isText = ({ view }: ShadowNode) =>
  /^RCT(Virtual|Selectable)?Text$/.test(view.name);
export const isTextInput = ({ view }: ShadowNode) =>
  view.name.includes('TextInput');
export const isSwitch = ({ view }: ShadowNode) => view.name.endsWith('Switch');
export const isScrollView = ({ view }: ShadowNode) =>
  view.name.endsWith('ScrollView');
export const isScreen = ({ view }: ShadowNode) =>
  /^RNS(Modal)?Screen$/.test(view.name);
