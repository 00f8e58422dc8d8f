// Checks that the runtime detects each kind of fault, since every other scenario relies on that.
import assert from 'node:assert/strict';
import { createPhone, test } from '../support/scenario';

const commitView = (props: string) => `
  const { completeRoot, createNode } = nativeFabricUIManager;
  completeRoot(1, [createNode(9999, 'RCTSwitch', 1, ${props}, {})]);`;

const FAULTS: [description: string, code: string, expected: RegExp][] = [
  ['a console error', 'console.error("logged")', /logged/],
  ['an unhandled rejection', 'Promise.reject(1)', /Unhandled rejection/],
  ['a built-in that Hermes lacks', '[].toSorted()', /is not a function/],
  ['a relative URL', 'fetch("/serverTime").catch(() => {})', /Bad request/],
  ['an ignored prop', commitView('{ "aria-label": "PIN" }'), /aria-label/],
];

for (const [description, code, expected] of FAULTS)
  test(`${description} fails a test`, async () => {
    const phone = createPhone();
    await phone.launchApp();

    await assert.rejects(phone.evaluateScript(code), expected);
  });
