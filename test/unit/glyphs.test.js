import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { GLYPHS } from '../../src/constants/glyphs';

test('each icon has the code point that the installed font gives it', () => {
  expect(glyphMap).toMatchObject(GLYPHS);
});
