import { setImmediate as yieldToNode } from 'node:timers/promises';
import { inspect } from 'node:util';
import {
  type AppProcess,
  type BuildOptions,
  startAppProcess,
} from './appProcess';
import { listModulePaths } from './bundle';
import {
  type Counters,
  createCounters,
  createDevice,
  type Device,
  loadStandIns,
  type NativeModules,
  type Platform,
  type StandIn,
} from './device';
import {
  describeNodes,
  getLabel,
  isButton,
  isEnabled,
  isLabelled,
  type Label,
  listVisibleNodes,
  matchesLabel,
  recordRoutes,
  type RouteCoverage,
} from './screen';
import {
  isScrollView,
  isSwitch,
  isTextInput,
  type ShadowNode,
} from './shadowTree';

/** The virtual time between two actions of the user. It is longer than a double tap. */
const ACTION_INTERVAL_MS = 600;
const WAIT_TIMEOUT_MS = 20_000;
/** A render error carries a component stack of about 100 lines. */
const MAX_FAULT_LENGTH = 800;

/**
 * A phone with the release bundle installed, operated through accessibility labels.
 * All durations are virtual time. Any fault of the app rejects the method during which it occurs.
 */
export class Phone {
  readonly device: Device;
  readonly routes: RouteCoverage = { declared: new Set(), visited: new Set() };

  private readonly options: BuildOptions;
  private readonly standIns: Map<StandIn<unknown>, NativeModules>;
  private readonly allowedFaults: RegExp[] = [];
  private readonly faults = new Set<string>();
  private app!: AppProcess;
  private textEventCount = 0;

  constructor(platform: Platform, options: BuildOptions = {}) {
    this.device = createDevice(platform);
    this.options = options;
    this.standIns = new Map(
      loadStandIns().map(standIn => [standIn, standIn(this.device)]),
    );
  }

  /** Starts the app in a new process. Storage and files are kept, so a second call is a restart. */
  async launchApp(): Promise<void> {
    this.app = startAppProcess(
      this.device,
      Object.assign({}, ...this.standIns.values()),
      this.options,
      message => this.reportFault(message),
    );
    await this.waitUntil('the first screen', () => this.findNode(isButton));
  }

  isLaunched(): boolean {
    return this.app !== undefined;
  }

  /** Returns this phone's modules from the file in standIns/ whose default export is `standIn`. */
  getStandIn<Modules>(standIn: StandIn<Modules>): Modules {
    return this.standIns.get(standIn) as Modules;
  }

  /** Ignores the faults that match `pattern`, for a scenario that causes one on purpose. */
  allowFault(pattern: RegExp): void {
    this.allowedFaults.push(pattern);
  }

  private reportFault(message: string): void {
    if (!this.allowedFaults.some(pattern => pattern.test(message)))
      this.faults.add(message.slice(0, MAX_FAULT_LENGTH));
  }

  /** Runs the app for `durationMs`. */
  async advanceClock(durationMs = ACTION_INTERVAL_MS): Promise<void> {
    const reportRejection = (reason: unknown) =>
      this.reportFault(`Unhandled rejection: ${inspect(reason)}`);
    process.on('unhandledRejection', reportRejection);
    await this.app.loop
      .advanceClock(durationMs, () => this.faults.size > 0)
      .catch(error => this.reportFault(`Uncaught ${inspect(error)}`));
    // Node reports unhandled rejections only between its own tasks.
    await yieldToNode();
    process.off('unhandledRejection', reportRejection);
    if (this.faults.size > 0) throw new Error([...this.faults].join('\n'));
    recordRoutes(this.app.fabric.root, this.routes);
  }

  /** Sends the app to the background, where no timer runs, and resumes it after `durationMs`. */
  async suspendApp(durationMs: number): Promise<void> {
    await this.emitEvent('appStateDidChange', { app_state: 'background' });
    this.device.nowMs += durationMs;
    await this.emitEvent('appStateDidChange', { app_state: 'active' });
  }

  /** Emits a native event, such as `hardwareBackPress`. */
  async emitEvent(name: string, payload?: unknown): Promise<void> {
    this.device.emitEvent(name, payload);
    await this.advanceClock();
  }

  /** Runs `code` in the app's runtime. */
  async evaluateScript(code: string): Promise<void> {
    this.app.loop.postTask(() => this.app.realm.eval(code));
    await this.advanceClock();
  }

  /** Returns the paths of the modules that have been evaluated since the launch. */
  listEvaluatedModules(): string[] {
    return listModulePaths(this.device.platform).filter((_, moduleId) =>
      this.app.evaluatedModuleIds.has(moduleId),
    );
  }

  /** Returns the work that the app does during `step`. */
  async measureStep(step: () => Promise<unknown>): Promise<Counters> {
    this.device.counters = createCounters();
    await step();
    return { ...this.device.counters };
  }

  /** Runs the app until `getResult` returns a truthy value. */
  async waitUntil<Result>(
    description: string,
    getResult: () => Result,
    timeoutMs = WAIT_TIMEOUT_MS,
  ): Promise<NonNullable<Result>> {
    const deadlineMs = this.device.nowMs + timeoutMs;
    for (;;) {
      const result = getResult();
      if (result) return result;
      if (this.device.nowMs >= deadlineMs)
        throw new Error(
          `Timed out after ${timeoutMs} ms waiting for ${description}.`,
        );
      await this.advanceClock();
    }
  }

  /** Returns the visible views that match `predicate`, from back to front. */
  findNodes(predicate: (node: ShadowNode) => boolean): ShadowNode[] {
    return listVisibleNodes(this.app.fabric.root).filter(predicate);
  }

  findNode(predicate: (node: ShadowNode) => boolean): ShadowNode | undefined {
    return this.findNodes(predicate).at(-1);
  }

  /** Whether a text or an accessibility label on screen matches `label`. */
  hasText(label: Label): boolean {
    return this.findNodes(isLabelled).some(node => matchesLabel(node, label));
  }

  async waitForText(label: Label, timeoutMs?: number): Promise<void> {
    const description = `the text ${inspect(label)}`;
    await this.waitUntil(description, () => this.hasText(label), timeoutMs);
  }

  private findButtons(label: Label): ShadowNode[] {
    return this.findNodes(
      node => isButton(node) && isEnabled(node) && matchesLabel(node, label),
    );
  }

  /** Returns the labels of the enabled buttons that match `label`. */
  listButtons(label: Label): string[] {
    return this.findButtons(label).map(getLabel);
  }

  /** Waits for an enabled button, row, tab or switch, and presses the frontmost match. */
  async pressButton(label: Label): Promise<void> {
    const node = await this.waitUntil(`the button ${inspect(label)}`, () =>
      this.findButtons(label).at(-1),
    );
    await this.pressNode(node);
  }

  async pressButtons(...labels: Label[]): Promise<void> {
    for (const label of labels) await this.pressButton(label);
  }

  async pressNode(node: ShadowNode): Promise<void> {
    if (isSwitch(node))
      return this.dispatchEvent(node, 'topChange', {
        // Android names the prop `on`, and iOS `value`.
        value: !(node.props.on ?? node.props.value),
      });
    const touch = {
      identifier: 0,
      target: node.view.tag,
      timestamp: this.device.nowMs,
      pageX: 1,
      pageY: 1,
    };
    const event = { ...touch, changedTouches: [touch] };
    this.app.fabric.dispatchEvent(node.view, 'topTouchStart', {
      ...event,
      touches: [touch],
    });
    await this.dispatchEvent(node, 'topTouchEnd', { ...event, touches: [] });
  }

  private waitForField(label: Label): Promise<ShadowNode> {
    return this.waitUntil(`the field ${inspect(label)}`, () =>
      this.findNode(node => isTextInput(node) && matchesLabel(node, label)),
    );
  }

  async focusField(label: Label): Promise<void> {
    await this.dispatchEvent(await this.waitForField(label), 'topFocus');
  }

  /** Replaces the value of a field with `text`. */
  async typeText(label: Label, text: string): Promise<void> {
    await this.dispatchEvent(await this.waitForField(label), 'topChange', {
      text,
      eventCount: ++this.textEventCount,
    });
  }

  async readField(label: Label): Promise<string> {
    return String((await this.waitForField(label)).props.text ?? '');
  }

  /** Scrolls the frontmost list from its top, a viewport at a time. */
  async scrollList(viewportCount: number): Promise<void> {
    for (let index = 0; index <= viewportCount; index++) {
      const list = await this.waitUntil('a list', () =>
        this.findNode(isScrollView),
      );
      const layoutMeasurement = list.view.frame!;
      const contentSize = list.children[0]!.view.frame!;
      const maxOffset = Math.max(
        0,
        contentSize.height - layoutMeasurement.height,
      );
      await this.dispatchEvent(list, 'topScroll', {
        contentOffset: {
          x: 0,
          y: Math.min(index * layoutMeasurement.height, maxOffset),
        },
        contentSize,
        layoutMeasurement,
        zoomScale: 1,
      });
    }
  }

  /** Sends a view's native event, such as `topScroll` or `topSubmitEditing`. */
  async dispatchEvent(
    node: ShadowNode,
    type: string,
    payload?: object,
  ): Promise<void> {
    this.app.fabric.dispatchEvent(node.view, type, payload);
    await this.advanceClock();
  }

  describeScreen(): string {
    return describeNodes(this.app.fabric.root).join(' | ');
  }
}
