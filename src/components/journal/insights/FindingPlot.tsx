import { Circle, Rect } from 'react-native-svg';
import type {
  Finding,
  ParameterLevel,
} from '../../../../domain/journal/insightTypes';
import { useAppTheme } from '../../../theme/useAppTheme';
import { CHART } from './chartLayout';
import { layOutFindingPlot } from './layOutFindingPlot';
import { RatingChart } from './RatingChart';

const BAND_OVERHANG = 14;

interface FindingPlotProps {
  finding: Finding;
  summary: string;
  formatTick: (level: ParameterLevel) => string;
}

/** Plots each brew's rating against the parameter, with a band over the best range. */
export function FindingPlot({
  finding,
  summary,
  formatTick,
}: FindingPlotProps) {
  const { colors, tones } = useAppTheme();
  const tone = finding.confidence === 'high' ? tones.tertiary : tones.secondary;
  const { band, ticks, dots } = layOutFindingPlot(finding, formatTick);
  return (
    <RatingChart
      summary={summary}
      ticks={ticks}
      background={
        <Rect
          x={band.startX}
          y={CHART.top - BAND_OVERHANG}
          width={band.endX - band.startX}
          height={CHART.bottom - CHART.top + 2 * BAND_OVERHANG}
          rx={10}
          fill={tone.container}
        />
      }
    >
      {dots.map(({ x, y, radius, isBest }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={radius}
          fill={isBest ? tone.solid : colors.outline}
          stroke={isBest ? tone.container : colors.surfaceContainerLowest}
        />
      ))}
    </RatingChart>
  );
}
