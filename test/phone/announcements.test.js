import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { FieldError } from '../../src/components/Field';
import { Notice } from '../../src/components/Notice';

const MESSAGE = 'Enter an amount.';

test.each([
  ['FieldError', <FieldError message={MESSAGE} />],
  ['Notice', <Notice kind="error" message={MESSAGE} />],
])(
  '%s announces its message on iOS, and leaves it to the live region on Android',
  (_name, element) => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    render(element);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
      Platform.OS === 'ios' ? [[MESSAGE]] : [],
    );
  },
);
