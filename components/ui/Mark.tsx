import Svg, { Circle, G, Path } from 'react-native-svg';

const ARM_PATH = 'M-.8-1.6-1.3-6.5-3.6-8.4-1.3-8.8 0-11.5 1.3-8.8 3.6-8.4 1.3-6.5.8-1.6Z';
const ARM_ANGLES = [0, 90, 180, 270];

/** The app's Coptic cross. */
export function Mark({ size, color }: { size: number; color: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-12 -12 24 24" fill={color}>
      {ARM_ANGLES.map((angle) => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Path d={ARM_PATH} />
          <Circle cx={4} cy={-4} r={0.8} />
        </G>
      ))}
      <Circle r={1.1} />
    </Svg>
  );
}
