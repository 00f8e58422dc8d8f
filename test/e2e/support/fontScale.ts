import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** Runs in the page. Multiplies each font size by the `--font-scale` of its element. */
function installFontScale(fontScale: number) {
  const scaleSize = (size: string) =>
    `calc(${size} * var(--font-scale, ${fontScale}))`;

  // react-native-web drops both props, so they are read from the components that rendered `element`.
  function findMaxMultiplier(element: Element) {
    const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1];
    let fiber = hostFiber?.return;
    while (fiber && typeof fiber.type !== 'string') {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
      fiber = fiber.return;
    }
    return undefined;
  }

  function scaleElement(element: HTMLElement) {
    const { style } = element;
    if (style.fontSize.endsWith('px'))
      style.fontSize = scaleSize(style.fontSize);
    const maxMultiplier = findMaxMultiplier(element);
    if (!maxMultiplier) return;
    const multiplier = String(Math.min(fontScale, maxMultiplier));
    if (style.getPropertyValue('--font-scale') !== multiplier)
      style.setProperty('--font-scale', multiplier);
  }

  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scaledRule = rule.replace(/(?<=font-size:)\d+px/, scaleSize);
    return insertRule.call(this, scaledRule, index);
  };

  new MutationObserver(mutations => {
    for (const { target, addedNodes } of mutations) {
      if (target instanceof HTMLElement) scaleElement(target);
      for (const node of addedNodes) {
        if (!(node instanceof HTMLElement)) continue;
        scaleElement(node);
        node.querySelectorAll<HTMLElement>('*').forEach(scaleElement);
      }
    }
  }).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
}

/** Applies a phone's system font scale, which react-native-web lacks. Call it before `page.goto`. */
export async function simulateFontScale(page: Page, fontScale: number) {
  if (fontScale === 1) return;
  await page.addInitScript(installFontScale, fontScale);
  // `Dimensions` reports a constant `fontScale` of 1.
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const source = await response.text();
    await route.fulfill({
      response,
      body: source.replaceAll('fontScale:1,', `fontScale:${fontScale},`),
    });
  });
}
