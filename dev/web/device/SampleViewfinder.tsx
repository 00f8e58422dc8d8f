import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import type { ViewfinderProps } from '../../../src/services/photos';

const BILL = [
  'CASH MEMO',
  '',
  'Atta 10 kg    420',
  'Toor dal 2 kg 310',
  'Sugar 5 kg    225',
  'Tea 500 g     265',
  '-----------------',
  'Total       1,220',
];

/** A camera that always looks at a bill on a counter. */
export function SampleViewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => canvas.current!.toDataURL('image/jpeg'),
  }));

  useEffect(() => {
    const pen = canvas.current!.getContext('2d')!;
    pen.fillStyle = '#7a5a3a';
    pen.fillRect(0, 0, 1800, 2400);
    pen.fillStyle = '#fbf7ea';
    pen.fillRect(220, 260, 1360, 1880);
    pen.fillStyle = '#22305c';
    pen.font = '110px monospace';
    BILL.forEach((line, row) => pen.fillText(line, 340, 520 + row * 200));
    onReady();
  }, [onReady]);

  return (
    <canvas
      ref={canvas}
      width={1800}
      height={2400}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'contain',
      }}
    />
  );
}
