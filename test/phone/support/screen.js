import { configure, fireEvent, screen } from '@testing-library/react-native';

// With a cold cache, Babel compiles React Native during the first render.
configure({ asyncUtilTimeout: 400_000 });

// Database results arrive asynchronously, outside act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name) {
  fireEvent.press(await findButton(name));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
