import { memo, type ComponentType } from 'react';
import type { BrewMethod } from '../../../domain/brewing/brewMethods';
import { ArtworkCanvas } from './ArtworkCanvas';
import {
  BatchBrewDrawing,
  ChemexDrawing,
  CleverDrawing,
  ColdBrewDrawing,
  KalitaDrawing,
  SiphonDrawing,
  V60Drawing,
} from './brewing/filterDrawings';
import {
  AeroPressDrawing,
  CezveDrawing,
  EspressoDrawing,
  FrenchPressDrawing,
  GrinderDrawing,
  MokaPotDrawing,
} from './brewing/gearDrawings';

export type IllustratedGear = BrewMethod | 'grinder';

const DRAWINGS: Record<IllustratedGear, ComponentType> = {
  espresso: EspressoDrawing,
  v60: V60Drawing,
  aeropress: AeroPressDrawing,
  chemex: ChemexDrawing,
  kalita: KalitaDrawing,
  clever: CleverDrawing,
  frenchPress: FrenchPressDrawing,
  mokaPot: MokaPotDrawing,
  batchBrew: BatchBrewDrawing,
  coldBrew: ColdBrewDrawing,
  siphon: SiphonDrawing,
  cezve: CezveDrawing,
  grinder: GrinderDrawing,
};

interface BrewMethodIllustrationProps {
  method: IllustratedGear;
  size: number;
}

function BrewMethodIllustrationView({
  method,
  size,
}: BrewMethodIllustrationProps) {
  const Drawing = DRAWINGS[method];

  return (
    <ArtworkCanvas width={size} viewBox="0 0 100 100">
      <Drawing />
    </ArtworkCanvas>
  );
}

export const BrewMethodIllustration = memo(BrewMethodIllustrationView);
