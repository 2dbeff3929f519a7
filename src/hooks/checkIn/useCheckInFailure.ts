import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { CHECK_IN_RADIUS_METERS } from '../../../domain/checkIn/checkInRules';
import type { StateIllustrationName } from '../../components/artwork/StateIllustration';
import type { ButtonAction } from '../../components/ui/Button';
import { isConnectionError } from '../../utils/errors';
import { usePermission } from '../device/usePermission';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { useFormatters } from '../i18n/useFormatters';
import { useReplaceScreen } from './useReplaceScreen';

const FAILURES = [
  {
    reason: 'outOfRange',
    illustration: 'location',
    primary: 'retry',
    secondary: 'viewVenue',
  },
  {
    reason: 'invalidCode',
    illustration: 'camera',
    primary: 'scanAgain',
    secondary: 'pickVenue',
  },
  {
    reason: 'replacedCode',
    illustration: 'camera',
    primary: 'scanAgain',
    secondary: 'rateVenue',
  },
  {
    reason: 'venueNotVetted',
    illustration: 'map',
    primary: 'openMap',
    secondary: undefined,
  },
  {
    reason: 'locationDenied',
    illustration: 'location',
    primary: 'openSettings',
    secondary: 'retry',
  },
  {
    reason: 'noPosition',
    illustration: 'location',
    primary: 'retry',
    secondary: 'openSettings',
  },
  {
    reason: 'approximatePosition',
    illustration: 'location',
    primary: 'openSettings',
    secondary: 'retry',
  },
  {
    reason: 'offline',
    illustration: 'offline',
    primary: 'retry',
    secondary: undefined,
  },
] as const;

/** Returns the recovery actions for `reason`, or undefined when it is not specific to check-in. */
export function findCheckInFailure(reason: string) {
  const failureReason = isConnectionError({ reason }) ? 'offline' : reason;
  return FAILURES.find(failure => failure.reason === failureReason);
}

/** The props of an `EmptyState`. */
interface FailureContent {
  illustration: StateIllustrationName;
  title: string;
  message: string;
  action: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** Returns a function that gives the reason of a failed check-in its message and recovery actions. */
export function useCheckInFailure(
  venueId: string,
  onRetry: () => void,
): (reason: string) => FailureContent {
  const { t } = useTranslation(['checkIn', 'common']);
  const { formatDistance } = useFormatters();
  const { openSettings } = usePermission('location');
  const navigation = useNavigation();
  const replaceScreen = useReplaceScreen();
  const getErrorMessage = useErrorMessage();

  const actions = {
    retry: { label: t('common:retry'), icon: RefreshCw, onPress: onRetry },
    openSettings: {
      label: t('common:openSettings'),
      icon: Settings,
      onPress: openSettings,
    },
    viewVenue: {
      label: t('viewVenue'),
      onPress: () => replaceScreen('Venue', { venueId }),
    },
    scanAgain: {
      label: t('scanAgain'),
      icon: ScanLine,
      onPress: () => replaceScreen('Scanner', undefined),
    },
    rateVenue: {
      label: t('rateInstead'),
      onPress: () => replaceScreen('RateVisit', { venueId }),
    },
    pickVenue: {
      label: t('rateInstead'),
      onPress: () => replaceScreen('VisitVenuePicker', undefined),
    },
    openMap: {
      label: t('openMap'),
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
    },
  };

  return reason => {
    const failure = findCheckInFailure(reason);
    if (!failure) {
      return {
        illustration: 'error',
        title: t('common:errorTitle'),
        message: getErrorMessage(reason),
        action: actions.retry,
      };
    }
    return {
      illustration: failure.illustration,
      title: t(`failures.${failure.reason}.title`),
      message: t(`failures.${failure.reason}.message`, {
        distance: formatDistance(CHECK_IN_RADIUS_METERS),
      }),
      action: actions[failure.primary],
      secondaryAction: failure.secondary && actions[failure.secondary],
    };
  };
}
