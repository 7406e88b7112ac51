import { PAPER_REPEAT_CODE, PAPER_REPEAT_LINES } from './sampleScans';

const COLORS = { table: '#5B4636', paper: '#FBF3C9', band: '#EBD982', ink: '#26221A' };
const BOXES = [
  { y: 44, height: 56 },
  { y: 106, height: 74 },
  { y: 186, height: 76 },
];
const BAR_WIDTHS = [...PAPER_REPEAT_CODE.repeat(3)].map(
  character => 1 + (character.charCodeAt(0) % 3),
);

type SampleRepeatImageProps = { isLit: boolean };

/** The sample paper repeat on a table. It is plain SVG, so the fakes also load without React Native. */
export function SampleRepeatImage({ isLit }: SampleRepeatImageProps) {
  return (
    <svg width="100%" height="100%" viewBox="0 0 366 580" preserveAspectRatio="xMidYMid slice">
      <rect width={366} height={580} fill={COLORS.table} />
      <g
        transform="translate(48 76) scale(0.9) rotate(-1.8)"
        fill={COLORS.ink}
        fontFamily="monospace"
      >
        <rect x={3} y={5} width={290} height={380} opacity={0.4} />
        <rect width={290} height={380} fill={COLORS.paper} />
        <rect width={290} height={38} fill={COLORS.band} />
        {BOXES.map(box => (
          <rect key={box.y} {...box} x={10} width={270} fill="none" stroke={COLORS.band} />
        ))}
        {PAPER_REPEAT_LINES.map(({ text, frame }) => (
          <text key={text} x={frame.left} y={frame.top + frame.height} fontSize={frame.height}>
            {text}
          </text>
        ))}
        {BAR_WIDTHS.map((width, index) => (
          <rect key={index} x={18 + index * 4.7} y={280} width={width} height={48} />
        ))}
      </g>
      {!isLit && <rect width={366} height={580} fill={COLORS.ink} opacity={0.14} />}
    </svg>
  );
}
