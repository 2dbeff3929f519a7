import { Circle, Path, Rect } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { Stroke } from '../Stroke';

// Each interior fills the shop window at x 104–222, y 128–194.
interface InteriorProps {
  accent: string;
}

function Counter({ accent }: InteriorProps) {
  return (
    <>
      <Stroke d="M135 130v20M190 130v20" color={PAINT.espresso} width={1.5} />
      <Path
        d="M126 158a9 9 0 0 1 18 0ZM181 158a9 9 0 0 1 18 0Z"
        fill={accent}
      />
      <Rect x={104} y={182} width={118} height={12} fill={PAINT.walnut} />
      <Rect
        x={149}
        y={165}
        width={30}
        height={17}
        rx={3}
        fill={PAINT.espresso}
      />
      <Path d="M153 172h22v7h-22Z" fill={PAINT.steel} />
      <Path d="M156 175h5v4h-5ZM167 175h5v4h-5Z" fill={PAINT.cream} />
    </>
  );
}

export function CafeInterior({ accent }: InteriorProps) {
  return (
    <>
      <Counter accent={accent} />
      <Path d="M118 174h10v4a4 4 0 0 1-4 4h-2a4 4 0 0 1-4-4Z" fill={accent} />
      <Path d="M189 182v-3a12 12 0 0 1 24 0v3Z" fill={PAINT.cream} />
      <Rect x={194} y={175} width={14} height={7} rx={2} fill={PAINT.copper} />
    </>
  );
}

export function WorkspaceInterior({ accent }: InteriorProps) {
  return (
    <>
      <Counter accent={accent} />
      <Rect
        x={114}
        y={166}
        width={24}
        height={16}
        rx={2}
        fill={PAINT.darkSteel}
      />
      <Circle cx={126} cy={174} r={2} fill={PAINT.cream} />
      <Path d="M196 174h10v4a4 4 0 0 1-4 4h-2a4 4 0 0 1-4-4Z" fill={accent} />
    </>
  );
}

export function RoasteryInterior({ accent }: InteriorProps) {
  return (
    <>
      <Stroke d="M134 162h-12V133" color={PAINT.darkSteel} width={5} />
      <Path d="M134 138h26l-9 13h-8Z" fill={PAINT.copper} />
      <Path d="M130 194V166a17 17 0 0 1 34 0v28Z" fill={PAINT.espresso} />
      <Circle cx={147} cy={167} r={11} fill={PAINT.copper} />
      <Circle cx={147} cy={167} r={4.5} fill={PAINT.gold} />
      <Path d="M163 179q15-9 30 0Z" fill={PAINT.coffee} />
      <Rect
        x={158}
        y={178}
        width={38}
        height={8}
        rx={2}
        fill={PAINT.darkSteel}
      />
      <Path d="M165 186h24v8h-24Z" fill={PAINT.espresso} />
      <Stroke d="M176 160h38" color={PAINT.walnut} width={2.5} />
      <Path
        d="M179 159v-11l2-3h6l2 3v11ZM201 159v-11l2-3h6l2 3v11Z"
        fill={accent}
      />
      <Path d="M190 159v-11l2-3h6l2 3v11Z" fill={PAINT.berry} />
    </>
  );
}
