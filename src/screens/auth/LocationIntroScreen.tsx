import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stamp from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import { OnboardingStep } from '../../components/auth/OnboardingStep';
import { Button } from '../../components/ui/Button';
import { useLocationStep } from '../../hooks/auth/useOnboarding';

const BENEFITS = [
  { name: 'nearby', icon: MapPin, tone: 'secondary' },
  { name: 'checkIn', icon: Stamp, tone: 'accent' },
  { name: 'privacy', icon: ShieldCheck, tone: 'tertiary' },
] as const;

export function LocationIntroScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { locationRequest, openNextStep } = useLocationStep();

  return (
    <OnboardingStep
      stepIndex={1}
      illustration="location"
      title={t('onboarding.locationTitle')}
      benefits={BENEFITS}
    >
      <Button
        label={t('onboarding.allowLocation')}
        isBusy={locationRequest.isRunning}
        onPress={locationRequest.run}
      />
      <Button
        variant="text"
        label={t('common:notNow')}
        onPress={openNextStep}
      />
    </OnboardingStep>
  );
}
