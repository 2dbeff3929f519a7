import { Circle, G, Path, Rect } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { Stroke } from '../Stroke';
import { CoffeeBean, Cup, Sparkle, Steam } from './sceneParts';

export function WelcomeScene() {
  return (
    <>
      <Steam transform="translate(98 70) scale(1.2)" />
      <Rect x={42} y={142} width={112} height={12} rx={6} fill={PAINT.forest} />
      <Cup transform="translate(98 111) scale(1.25)" />
      <Sparkle transform="translate(152 58)" />
      <Sparkle transform="translate(42 76) scale(0.7)" />
    </>
  );
}

export function EnvelopeScene() {
  return (
    <>
      <Path d="M40 92L100 46l60 46v54H40Z" fill={PAINT.terracotta} />
      <Rect x={56} y={52} width={88} height={80} rx={8} fill={PAINT.cream} />
      {[78, 100, 122].map(x => (
        <CoffeeBean
          key={x}
          transform={`translate(${x} 80) rotate(25) scale(0.8)`}
        />
      ))}
      <Path
        d="M40 92l60 36l60-36v52q0 10-10 10H50q-10 0-10-10Z"
        fill={PAINT.gold}
      />
      <Stroke d="M48 147l36-26M152 147l-36-26" color={PAINT.copper} width={3} />
      <Sparkle transform="translate(158 52)" />
    </>
  );
}

export function PhoneScene() {
  return (
    <>
      <G transform="rotate(-8 88 102)">
        <Rect
          x={50}
          y={38}
          width={74}
          height={128}
          rx={15}
          fill={PAINT.forest}
        />
        <Rect
          x={56}
          y={44}
          width={62}
          height={116}
          rx={10}
          fill={PAINT.cream}
        />
        <Stroke d="M79 52h16" color={PAINT.forest} width={4} />
        <Stroke d="M68 126h38M68 139h22" color={PAINT.paper} width={6} />
      </G>
      <Path
        d="M94 64h62q14 0 14 14v16q0 14-14 14h-48l-17 12 2-12q-13-1-13-14V78q0-14 14-14Z"
        fill={PAINT.gold}
      />
      {[103, 125, 147].map(x => (
        <CoffeeBean
          key={x}
          transform={`translate(${x} 86) rotate(25) scale(0.8)`}
        />
      ))}
      <Sparkle transform="translate(152 136)" color={PAINT.coral} />
    </>
  );
}

export function KeyScene() {
  return (
    <>
      <G transform="rotate(40 100 100)">
        <Stroke d="M90 100h72v20M138 100v14" color={PAINT.caramel} width={14} />
        <Circle cx={66} cy={100} r={36} fill={PAINT.gold} />
        <Circle cx={66} cy={100} r={24} fill={PAINT.cream} />
        <CoffeeBean transform="translate(66 100) scale(1.35)" />
      </G>
      <Sparkle transform="translate(142 62) scale(1.2)" />
      <Sparkle transform="translate(62 144) scale(0.8)" color={PAINT.coral} />
    </>
  );
}
