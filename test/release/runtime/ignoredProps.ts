import type { Props } from './shadowTree';

/**
 * The native prop behind each aria-* alias. Only some components translate an alias in JavaScript,
 * and the C++ translation is behind the feature flag `enableNativeViewPropTransformations`, which is off.
 */
const NATIVE_NAMES: [alias: RegExp, nativeName: string][] = [
  [/^aria-label$/, 'accessibilityLabel'],
  [/^aria-labelledby$/, 'accessibilityLabelledBy'],
  [/^aria-live$/, 'accessibilityLiveRegion'],
  [/^aria-modal$/, 'accessibilityViewIsModal'],
  [/^aria-hidden$/, 'accessibilityElementsHidden'],
  [/^aria-value/, 'accessibilityValue'],
  [/^aria-(busy|checked|disabled|expanded|selected)$/, 'accessibilityState'],
];

/** Describes each of the `props` of a host component that has no effect on a phone. */
export function findIgnoredProps(viewName: string, props: Props): string[] {
  return Object.entries(props).flatMap(([name, value]) => {
    if (Number.isNaN(value)) return `${viewName} ignores ${name}=NaN.`;
    if (!name.startsWith('aria-') || !value) return [];
    const problem = `${viewName} ignores ${name}=${JSON.stringify(value)}.`;
    const nativeName = NATIVE_NAMES.find(([alias]) => alias.test(name))?.[1];
    if (!nativeName) return problem;
    return props[nativeName] ? [] : `${problem} Use ${nativeName}.`;
  });
}
