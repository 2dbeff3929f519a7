import { useTranslation } from 'react-i18next';
import type { Venue, VenueEdit } from '../../../domain/venues/types';
import { useEditDecision } from '../../hooks/curation/useEditDecision';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { TitleBlock } from '../ui/TitleBlock';
import { VENUE_FIELD_ICONS } from '../venues/venueIcons';
import { DecisionButtons } from './DecisionButtons';
import { EditComparison } from './EditComparison';

/** A pending edit with its decisions, for use inside a card. */
export function EditReview({ edit, venue }: { edit: VenueEdit; venue: Venue }) {
  const { t } = useTranslation(['curation', 'venues']);
  const { formatRelativeTime } = useFormatters();
  const { acceptAction, rejectEdit } = useEditDecision(edit, venue);
  const fieldLabel = t(`venues:fields.${edit.field}`);

  return (
    <>
      <Row gap="md">
        <IconTile
          icon={VENUE_FIELD_ICONS[edit.field]}
          tone="primary"
          size={44}
        />
        <TitleBlock
          title={fieldLabel}
          subtitle={formatRelativeTime(edit.createdAt)}
        />
      </Row>
      <EditComparison edit={edit} venue={venue} />
      <DecisionButtons
        subject={joinDetails(venue.name, fieldLabel)}
        acceptLabel={t('edits.accept')}
        acceptAction={acceptAction}
        onReject={rejectEdit}
      />
    </>
  );
}
