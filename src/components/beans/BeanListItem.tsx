import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { AnyBean } from '../../../domain/beans/types';
import { useBeanLabels } from '../../hooks/beans/useBeanLabels';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { MediaBlock } from '../ui/MediaBlock';
import { ScoreRing } from '../ui/ScoreRing';
import { useIsCompactWidth } from '../ui/useIsCompactWidth';
import { BeanArtwork } from './BeanArtwork';

interface BeanListItemProps {
  bean: AnyBean;
  /** From `useBeanScores`. */
  score?: number;
  /** Defaults to the bean's notes. */
  description?: string;
  onPress: () => void;
  /** Shown under the description. */
  children?: ReactNode;
}

export function BeanListItem({
  bean,
  score,
  description,
  onPress,
  children,
}: BeanListItemProps) {
  const { describeBean, getNoteName } = useBeanLabels();
  const isCompactWidth = useIsCompactWidth();
  const detail = description ?? joinDetails(...bean.notes.map(getNoteName));

  return (
    <Card padding="md" onPress={onPress}>
      <MediaBlock
        leading={<BeanArtwork bean={bean} width={isCompactWidth ? 40 : 50} />}
        heading={
          <>
            <AppText variant="titleMedium" numberOfLines={2}>
              {bean.name}
            </AppText>
            <AppText variant="bodySmall" isMuted>
              {describeBean(bean)}
            </AppText>
          </>
        }
        trailing={
          score === undefined ? (
            <Icon icon={ChevronRight} size={18} />
          ) : (
            <ScoreRing score={score} />
          )
        }
      >
        {!!detail && <AppText variant="bodySmall">{detail}</AppText>}
        {children}
      </MediaBlock>
    </Card>
  );
}
