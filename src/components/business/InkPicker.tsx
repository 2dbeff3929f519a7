import { useTranslation } from 'react-i18next';
import { STAMP_INKS, type StampInk } from '../../../domain/passport/types';
import { useStampColors } from '../artwork/stamps/stampInks';
import { SwatchGrid } from '../forms/SwatchGrid';
import { ColorDot } from '../ui/ColorDot';

function InkSwatch({ ink }: { ink: StampInk }) {
  return <ColorDot color={useStampColors(ink).inkColor} size={36} />;
}

export function InkPicker({
  value,
  onChange,
}: {
  value: StampInk;
  onChange: (ink: StampInk) => void;
}) {
  const { t } = useTranslation('business');

  return (
    <SwatchGrid
      label={t('mark.ink')}
      isRound
      columnCount={5}
      options={STAMP_INKS}
      getOptionLabel={ink => t(`inks.${ink}`)}
      renderOption={ink => <InkSwatch ink={ink} />}
      value={value}
      onChange={onChange}
    />
  );
}
