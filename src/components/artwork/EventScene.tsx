import { range } from 'es-toolkit';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import type { EventKind } from '../../../domain/events/types';
import { ArtworkCanvas } from './ArtworkCanvas';

const CREAM = '#FFF8F1';
const ESPRESSO = '#4A2C1D';
const WOOD = '#B98A5E';
const STEEL = '#8C9A9E';
const CHERRY = '#B5372B';
const FOREST = '#2F6646';
const FESTIVE_COLORS = [CHERRY, '#F0B429', FOREST, '#EE8B52', '#9C3764'];
const CRUST_COLORS = ['#8A5A1E', '#5E3A28', '#A8502F'];

function SteamWisp({ x, y }: { x: number; y: number }) {
  return (
    <Path
      d={`M${x} ${y}c-9-11 9-17 0-30`}
      fill="none"
      stroke={CREAM}
      strokeWidth={4}
      strokeLinecap="round"
    />
  );
}

function CuppingScene() {
  return (
    <>
      {CRUST_COLORS.map((crustColor, index) => (
        <G key={crustColor} transform={`translate(${95 + index * 100} 0)`}>
          <Path
            d="M-40 106c0 30 14 46 24 50v6h32v-6c10-4 24-20 24-50Z"
            fill={index === 1 ? CHERRY : CREAM}
          />
          <Ellipse cy={106} rx={40} ry={11} fill={CREAM} />
          <Ellipse cy={106} rx={34} ry={7.5} fill={crustColor} />
          <SteamWisp x={-14} y={86} />
          <SteamWisp x={6} y={80} />
        </G>
      ))}
      <Path
        d="M214 98l52-58"
        stroke={STEEL}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Ellipse cx={206} cy={102} rx={15} ry={8} fill={STEEL} />
    </>
  );
}

function WorkshopScene() {
  return (
    <>
      <Rect x={112} y={152} width={96} height={10} rx={4} fill={FOREST} />
      <Path
        d="M142 108h36l12 34c2 6-2 10-8 10h-44c-6 0-10-4-8-10Z"
        fill={CREAM}
      />
      <Path
        d="M138 130h44l4 13c1 3-1 5-4 5h-44c-3 0-5-2-4-5Z"
        fill={ESPRESSO}
      />
      <Path d="M122 62h76l-6 10h-64Z" fill={CREAM} />
      <Path d="M124 70h72l-26 32h-20Z" fill={CHERRY} />
      <Rect x={134} y={101} width={52} height={7} rx={3.5} fill={CHERRY} />
      <Path
        d="M172 30c-8 6-11 18-11 31"
        fill="none"
        stroke="#8FBFC9"
        strokeWidth={3}
        strokeLinecap="round"
      />
      <G
        transform="rotate(-18 262 60)"
        fill="none"
        stroke={FOREST}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M242 28h44l12 54h-68Z" fill={FOREST} strokeWidth={8} />
        <Path d="M230 72c-34 0-10-62-42-66" strokeWidth={6} />
        <Path d="M290 34h22l12 34M264 22v-7" stroke={WOOD} strokeWidth={9} />
      </G>
      <Path d="M56 130h38v16c0 10-7 16-19 16s-19-6-19-16Z" fill={CREAM} />
      <Circle
        cx={53}
        cy={143}
        r={7}
        fill="none"
        stroke={CREAM}
        strokeWidth={4}
      />
      <SteamWisp x={76} y={120} />
    </>
  );
}

function Stall({ x, color }: { x: number; color: string }) {
  return (
    <G transform={`translate(${x} 0)`}>
      <Path d="M8 96v66M92 96v66" stroke={WOOD} strokeWidth={4} />
      <Path d="M0 88L50 56l50 32Z" fill={color} />
      {range(5).map(index => (
        <Path
          key={index}
          d={`M${index * 20} 88h20v8a10 10 0 0 1-20 0Z`}
          fill={index % 2 === 0 ? CREAM : color}
        />
      ))}
      <Rect x={2} y={134} width={96} height={28} rx={3} fill={color} />
      <Path d="M20 116h14l2 18h-18ZM42 116h14l2 18h-18Z" fill="#F0B429" />
      <Path d="M66 123h15v4c0 10-15 10-15 0Z" fill={CREAM} />
    </G>
  );
}

function FestivalScene() {
  return (
    <>
      <Path
        d="M65 8Q195 48 325 8"
        fill="none"
        stroke={WOOD}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {range(-4, 5).map((offset, index) => (
        <Path
          key={offset}
          d="M-9 0h18L0 18Z"
          transform={`translate(${195 + offset * 26} ${28 - 0.8 * offset ** 2}) rotate(${offset * -3.5})`}
          fill={FESTIVE_COLORS[index % FESTIVE_COLORS.length]}
        />
      ))}
      <Stall x={31} color={FOREST} />
      <Stall x={145} color={CHERRY} />
      <Stall x={259} color="#9C3764" />
    </>
  );
}

const SCENES = {
  cupping: CuppingScene,
  workshop: WorkshopScene,
  festival: FestivalScene,
};

export function EventScene({
  kind,
  width,
}: {
  kind: EventKind;
  width: number;
}) {
  const Scene = SCENES[kind];
  return (
    <ArtworkCanvas
      width={width}
      height={(width * 180) / 390}
      viewBox="0 0 390 180"
    >
      <Scene />
      <Rect y={162} width={390} height={18} fill={WOOD} />
    </ArtworkCanvas>
  );
}
