import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { Stroke } from '../Stroke';
import { repeatRelativePath, type FacadeProps } from './facade';

function Chimney({ color }: { color: string }) {
  return (
    <>
      <Path
        d="M274 20a7 7 0 0 1 6-10a10 10 0 0 1 19-1a7 7 0 0 1 9 11Z"
        fill={PAINT.cream}
        opacity={0.8}
      />
      <Rect x={266} y={26} width={22} height={60} fill={color} />
      <Rect x={263} y={23} width={28} height={6} rx={2} fill={PAINT.espresso} />
    </>
  );
}

function LoadingDoor({ color }: { color: string }) {
  return (
    <>
      <Rect x={234} y={128} width={56} height={88} rx={2} fill={color} />
      <Stroke
        d="M240 134h44v74h-44ZM240 171h44M240 171l44 37M284 171l-44 37"
        color={PAINT.cream}
        width={2}
        opacity={0.6}
      />
      <Path d="M246 141h14v22h-14ZM264 141h14v22h-14Z" fill={PAINT.lamplight} />
    </>
  );
}

function SawtoothFacade({ wall, trim, accent, interior }: FacadeProps) {
  return (
    <>
      <Chimney color={PAINT.terracotta} />
      <Path d="M88 216V36l71 30V36l71 30V36l72 30V216Z" fill={wall} />
      <Stroke
        d="M86 35l73 31V36l71 30V36l74 31"
        color={PAINT.espresso}
        width={5}
      />
      <Path
        d={repeatRelativePath('h48v26h-48Z', 102, 76, 69, 3)}
        fill={PAINT.lamplight}
      />
      <Stroke
        d={repeatRelativePath('h48m-32-13v26m16-26v26', 102, 89, 69, 3)}
        color={trim}
        width={2}
      />
      <Rect x={88} y={111} width={214} height={8} fill={accent} />
      <Rect x={100} y={124} width={126} height={74} rx={3} fill={trim} />
      <Rect x={104} y={128} width={118} height={66} fill={PAINT.lamplight} />
      {interior}
      <LoadingDoor color={trim} />
    </>
  );
}

function WarehouseFacade({ wall, trim, accent, interior }: FacadeProps) {
  return (
    <>
      <Chimney color={PAINT.darkSteel} />
      <Path d="M88 216V74L195 20L302 74V216Z" fill={wall} />
      <Stroke d="M83 77L195 20L307 77" color={PAINT.espresso} width={7} />
      <Stroke
        d="M98 92h10m-6 7h10M278 94h12m-16 7h10M160 56h8M222 54h8M112 205h12m40 1h12m26-1h10"
        color={PAINT.cream}
        width={3}
        opacity={0.2}
      />
      <Path
        d={repeatRelativePath('v-16a12 12 0 0 1 24 0v16Z', 126, 102, 114, 2)}
        fill={PAINT.lamplight}
      />
      <Circle cx={195} cy={74} r={25} fill={PAINT.cream} />
      <G transform="rotate(30 195 74)">
        <Ellipse cx={195} cy={74} rx={12} ry={17} fill={PAINT.coffee} />
        <Stroke d="M196 58c-8 10 6 20-2 32" color={PAINT.cream} width={2.5} />
      </G>
      <Rect x={100} y={124} width={126} height={74} rx={3} fill={trim} />
      <Rect x={104} y={128} width={118} height={66} fill={PAINT.lamplight} />
      {interior}
      <LoadingDoor color={trim} />
      <Path d="M92 111H298l9 15H83Z" fill={accent} />
    </>
  );
}

export const ROASTERY_FACADES = [SawtoothFacade, WarehouseFacade];
