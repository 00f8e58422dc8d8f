import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { OverlayHost, OverlayPortal } from '../../src/components/OverlayHost';

function Page({ overlays }) {
  return (
    <OverlayHost>
      <Text>Ledger</Text>
      {Object.entries(overlays).map(([key, text]) => (
        <OverlayPortal key={key}>
          <Text>{text}</Text>
        </OverlayPortal>
      ))}
    </OverlayHost>
  );
}

/** Returns the texts that a screen reader can reach, from back to front. */
function listReadableTexts() {
  return screen.getAllByText(/./).map(text => text.props.children);
}

test('an overlay hides the page from a screen reader', () => {
  render(<Page overlays={{ sheet: 'Sheet' }} />);
  expect(listReadableTexts()).toEqual(['Sheet']);
});

test('the page is readable again once the last overlay closes', () => {
  render(<Page overlays={{ sheet: 'Sheet' }} />);
  screen.rerender(<Page overlays={{}} />);
  expect(listReadableTexts()).toEqual(['Ledger']);
});

test('an overlay that changes stays behind one that opened after it', () => {
  render(<Page overlays={{ sheet: 'Sheet' }} />);
  screen.rerender(<Page overlays={{ dialog: 'Dialog', sheet: 'New sheet' }} />);
  expect(listReadableTexts()).toEqual(['New sheet', 'Dialog']);
});
