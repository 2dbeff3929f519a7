import { useNavigation } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import StampIcon from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import type { VenueCode } from '../../../../domain/checkIn/qrPayload';
import { getDefaultStampMark } from '../../../../domain/passport/stampDesigns';
import type { Venue } from '../../../../domain/venues/types';
import { useCodeReplacement } from '../../../hooks/business/useCodeReplacement';
import { useTableCardExport } from '../../../hooks/business/useTableCardExport';
import { useVenueCode } from '../../../hooks/business/useVenueCode';
import { VenueStampMark } from '../../artwork/VenueStampMark';
import { OfflineBanner } from '../../shell/OfflineBanner';
import { ResourceView } from '../../shell/ResourceView';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TableCard } from './TableCard';
import { TableCardSkeleton } from './TableCardSkeleton';

export function VenueCodeManager({ venue }: { venue: Venue }) {
  const { t } = useTranslation(['business', 'common']);
  const { navigate } = useNavigation();
  const resource = useVenueCode(venue.id);
  const { createAction, replaceAction } = useCodeReplacement(venue.id);
  const { cardRef, printAction, shareAction } = useTableCardExport(venue);

  const renderCode = (code: VenueCode) => (
    <>
      <TableCard ref={cardRef} venue={venue} code={code} />
      <ListGroup>
        <ListRow
          icon={StampIcon}
          title={t('mark.title')}
          trailing={
            <VenueStampMark
              mark={venue.stampMark ?? getDefaultStampMark(venue.id)}
              size={36}
            />
          }
          onPress={() => navigate('VenueMark', { venueId: venue.id })}
        />
        <ListRow
          icon={ScanLine}
          title={t('code.verify')}
          onPress={() => navigate('CodeCheck', { venueName: venue.name, code })}
        />
        <ListRow
          isDestructive
          icon={RefreshCw}
          title={t('code.replace')}
          subtitle={t('code.replaceHint')}
          isBusy={replaceAction.isRunning}
          onPress={() => replaceAction.run(code)}
        />
      </ListGroup>
    </>
  );

  return (
    <Screen
      gap="lg"
      header={<ScreenHeader title={t('code.title')} />}
      footer={
        resource.data && (
          <ButtonRow>
            <Button
              variant="tonal"
              icon={Share}
              label={t('common:share')}
              isBusy={shareAction.isRunning}
              onPress={shareAction.run}
            />
            <Button
              isExpanded
              icon={Printer}
              label={t('code.print')}
              isBusy={printAction.isRunning}
              onPress={printAction.run}
            />
          </ButtonRow>
        )
      }
    >
      <OfflineBanner />
      <ResourceView resource={resource} skeleton={<TableCardSkeleton />}>
        {code =>
          code ? (
            renderCode(code)
          ) : (
            <EmptyState
              illustration="passport"
              title={t('code.missing')}
              message={t('code.missingMessage')}
              action={{
                label: t('code.create'),
                isBusy: createAction.isRunning,
                onPress: createAction.run,
              }}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
