import QRCode from 'react-native-qrcode-svg';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { PAPER_REPEAT_CODE, PAPER_REPEAT_LINES } from './sampleScans';

const COLORS = { table: '#5B4636', paper: '#FBF3C9', band: '#EBD982', ink: '#26221A' };
const BOXES = [
  { y: 44, height: 56 },
  { y: 106, height: 74 },
  { y: 186, height: 76 },
];
const BAR_WIDTHS = [...PAPER_REPEAT_CODE.repeat(2)].map(
  character => 1 + (character.charCodeAt(0) % 3),
);

type SampleRepeatImageProps = { isLit: boolean };

/** What the fake camera sees: the sample paper repeat on a table. */
export function SampleRepeatImage({ isLit }: SampleRepeatImageProps) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 366 580" preserveAspectRatio="xMidYMid slice">
      <Rect width={366} height={580} fill={COLORS.table} />
      <G transform="translate(32 56) rotate(-1.8)">
        <Rect x={3} y={5} width={290} height={380} fill={COLORS.ink} opacity={0.4} />
        <Rect width={290} height={380} fill={COLORS.paper} />
        <Rect width={290} height={38} fill={COLORS.band} />
        {BOXES.map(box => (
          <Rect key={box.y} {...box} x={10} width={270} fill="none" stroke={COLORS.band} />
        ))}
        {PAPER_REPEAT_LINES.map(({ text, frame }) => (
          <Text
            key={text}
            x={frame.left}
            y={frame.top + frame.height}
            fontFamily="monospace"
            fontSize={frame.height}
            fill={COLORS.ink}
          >
            {text}
          </Text>
        ))}
        {BAR_WIDTHS.map((width, index) => (
          <Rect
            key={index}
            x={18 + index * 4.2}
            y={284}
            width={width}
            height={44}
            fill={COLORS.ink}
          />
        ))}
        <G transform="translate(196 284)">
          <QRCode
            value={PAPER_REPEAT_CODE}
            size={76}
            color={COLORS.ink}
            backgroundColor={COLORS.paper}
          />
        </G>
      </G>
      {!isLit && <Rect width={366} height={580} fill={COLORS.ink} opacity={0.14} />}
    </Svg>
  );
}
