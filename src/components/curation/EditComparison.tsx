import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { computeDistanceMeters } from '../../../domain/shared/coordinates';
import type { Venue, VenueEdit } from '../../../domain/venues/types';
import {
  getVenueEditValues,
  pickVenueChange,
} from '../../../domain/venues/venueEdits';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useVenueChangeText } from '../../hooks/venues/useVenueChangeText';
import { RADIUS } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { TileRow } from '../ui/TileRow';
import { LocationPreview } from './LocationPreview';

/** The listed value beside the suggested one. */
export function EditComparison({
  edit,
  venue,
}: {
  edit: VenueEdit;
  venue: Venue;
}) {
  const { t } = useTranslation(['curation', 'venues']);
  const { formatDistance } = useFormatters();
  const describeChange = useVenueChangeText();

  if (edit.field === 'position') {
    return (
      <>
        <LocationPreview position={edit.value} previousPosition={venue} />
        <Row isWrapping>
          <Tag variant="filled" label={t('edits.current')} />
          <Tag variant="filled" tone="accent" label={t('edits.suggested')} />
        </Row>
        <AppText>
          {t('edits.pinMoves', {
            distance: formatDistance(computeDistanceMeters(venue, edit.value)),
          })}
        </AppText>
      </>
    );
  }

  const isClosure = edit.field === 'isClosed';
  // A line of opening hours does not fit half of the width.
  const Layout = edit.field === 'openingHours' ? Stack : TileRow;

  return (
    <Layout>
      <Card tone="neutral" padding="md" gap="xs" style={styles.value}>
        <AppText variant="overline">{t('edits.current')}</AppText>
        <AppText>
          {isClosure
            ? t(`venues:suggestions.statuses.${venue.status}`)
            : describeChange(
                pickVenueChange(getVenueEditValues(venue), edit.field),
              )}
        </AppText>
      </Card>
      <Card
        tone={isClosure ? 'accent' : 'tertiary'}
        padding="md"
        gap="xs"
        style={styles.value}
      >
        <AppText variant="overline">{t('edits.suggested')}</AppText>
        <AppText selectable>
          {isClosure ? t('venues:fields.isClosed') : describeChange(edit)}
        </AppText>
      </Card>
    </Layout>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, borderRadius: RADIUS.medium },
});
