import { create as createQrCode } from 'qrcode';
import { memo, type ReactNode } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';

interface Props {
  text: string;
  size: number;
}

/** A QR code with no margin. Its container leaves the quiet zone. */
export const QrCode = memo(function QrCode({ text, size }: Props): ReactNode {
  const { modules } = createQrCode(text);
  let path = '';
  for (let row = 0; row < modules.size; row++)
    for (let column = 0; column < modules.size; column++)
      if (modules.get(row, column)) path += `M${column} ${row}h1v1h-1z`;

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${modules.size} ${modules.size}`}
    >
      <Rect width={modules.size} height={modules.size} fill="white" />
      <Path d={path} fill="black" />
    </Svg>
  );
});
