import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/colors';

// The paths of the app icon, ios/Gallabahi/Images.xcassets/Logo.imageset/icon.svg.
const BOOK_PATH =
  'M52.8,38C47,33.8 39.5,33.2 33,35V57C39.5,55.2 47,55.8 52.8,60ZM37,39.4C41,38.9 45,39.4 49,41.2V43C45,41.2 41,40.7 37,41.2ZM37,44.4C41,43.9 45,44.4 49,46.2V48C45,46.2 41,45.7 37,46.2ZM37,49.4C41,48.9 45,49.4 49,51.2V53C45,51.2 41,50.7 37,51.2ZM55.2,38C61,33.8 68.5,33.2 75,35V57C68.5,55.2 61,55.8 55.2,60ZM71,39.4C67,38.9 63,39.4 59,41.2V43C63,41.2 67,40.7 71,41.2ZM71,44.4C67,43.9 63,44.4 59,46.2V48C63,46.2 67,45.7 71,46.2ZM71,49.4C67,48.9 63,49.4 59,51.2V53C63,51.2 67,50.7 71,51.2Z';
const DRAWER_PATH =
  'M35,63H73Q75,63 75,65V73Q75,75 73,75H35Q33,75 33,73V65Q33,63 35,63ZM49,67.4A1.6,1.6 0 0 0 49,70.6H59A1.6,1.6 0 0 0 59,67.4Z';

/** Fills its parent. Import it lazily, so that an ordinary launch does not evaluate the SVG library. */
export default function Logo(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="33 33 42 42">
      <Path d={BOOK_PATH} fill={colors.accent} fillRule="evenodd" />
      <Path d={DRAWER_PATH} fill={colors.surface} fillRule="evenodd" />
    </Svg>
  );
}
