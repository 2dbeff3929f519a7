import { memo } from 'react';
import { ArtworkCanvas } from './ArtworkCanvas';
import { V60Drawing } from './brewing/filterDrawings';
import {
  EspressoDrawing,
  FrenchPressDrawing,
  GrinderDrawing,
} from './brewing/gearDrawings';
import {
  CitrusSlice,
  ExtractionGauge,
  PaperFilter,
  Scale,
  SteamingCup,
  Tamper,
  Thermometer,
} from './glossary/brewingDrawings';
import { CherryBranch, CupOnBooks, Kettle } from './glossary/categoryDrawings';
import {
  DryingBed,
  FermentationTank,
  HoneyJar,
  Hourglass,
  OriginPin,
  RoastedBeans,
  Seedling,
  WaterDrop,
} from './glossary/processingDrawings';

/** The first three keys are the glossary categories. */
const DRAWINGS = {
  processing: CherryBranch,
  equipment: Kettle,
  term: CupOnBooks,
  beans: RoastedBeans,
  citrus: CitrusSlice,
  cup: SteamingCup,
  dripper: V60Drawing,
  dryingBed: DryingBed,
  espresso: EspressoDrawing,
  filter: PaperFilter,
  frenchPress: FrenchPressDrawing,
  gauge: ExtractionGauge,
  grinder: GrinderDrawing,
  honey: HoneyJar,
  hourglass: Hourglass,
  origin: OriginPin,
  scale: Scale,
  seedling: Seedling,
  tamper: Tamper,
  tank: FermentationTank,
  thermometer: Thermometer,
  water: WaterDrop,
};

export type GlossaryArtworkName = keyof typeof DRAWINGS;

interface GlossaryArtworkProps {
  name: GlossaryArtworkName;
  size: number;
}

function GlossaryArtworkView({ name, size }: GlossaryArtworkProps) {
  const Drawing = DRAWINGS[name];
  return (
    <ArtworkCanvas width={size} viewBox="0 0 100 100">
      <Drawing />
    </ArtworkCanvas>
  );
}

export const GlossaryArtwork = memo(GlossaryArtworkView);
