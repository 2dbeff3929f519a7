import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  getFamilyNotes,
  type FlavorFamily,
} from '../../../domain/beans/flavorNotes';
import { useBeanLabels } from '../../hooks/beans/useBeanLabels';
import { FLAVOR_FAMILY_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { joinDetails } from '../../utils/joinDetails';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { TitleBlock } from '../ui/TitleBlock';
import { Touchable } from '../ui/Touchable';
import { FLAVOR_FAMILY_ICONS } from './flavorFamilyIcons';

const EXAMPLE_NOTE_COUNT = 3;

interface FlavorFamilySectionProps {
  family: FlavorFamily;
  selectedCount: number;
  /** The chips, shown while the section is expanded. */
  children: ReactNode;
}

export function FlavorFamilySection({
  family,
  selectedCount,
  children,
}: FlavorFamilySectionProps) {
  const { getFamilyName, getNoteName } = useBeanLabels();
  const [isExpanded, setIsExpanded] = useState(false);
  const exampleNotes = getFamilyNotes(family).slice(0, EXAMPLE_NOTE_COUNT);

  return (
    <Card padding="none" gap="none">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Row gap="md">
          <IconTile
            icon={FLAVOR_FAMILY_ICONS[family]}
            fillColor={FLAVOR_FAMILY_COLORS[family]}
            size={40}
          />
          <TitleBlock
            title={getFamilyName(family)}
            subtitle={joinDetails(...exampleNotes.map(getNoteName))}
          />
          {selectedCount > 0 && (
            <Tag label={String(selectedCount)} tone="secondary" />
          )}
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
        </Row>
      </Touchable>
      {isExpanded && (
        <Row isWrapping style={styles.chips}>
          {children}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.md },
  chips: { padding: SPACING.md, paddingTop: SPACING.xxs },
});
