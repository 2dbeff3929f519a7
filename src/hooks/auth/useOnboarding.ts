import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { refreshPosition } from '../../store/device/deviceThunks';
import { useAppDispatch } from '../../store/hooks';
import { usePermission } from '../device/usePermission';
import { useSettings } from '../settings/useSettings';
import { useAction } from '../useAction';
import { useLatestCallback } from '../useLatestCallback';
import { useUserId } from './useUserId';

export function useLocationStep() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const permission = usePermission('location');
  const openNextStep = () => navigation.navigate('AccountIntro');
  const locationRequest = useAction(async () => {
    const status = await permission.request();
    openNextStep();
    if (status === 'granted') {
      await dispatch(refreshPosition());
    }
  });
  return { locationRequest, openNextStep };
}

/** Returns the function that ends onboarding. Signing in ends it too. */
export function useCompleteOnboarding(): () => void {
  const userId = useUserId();
  const { updateSettings } = useSettings();
  const completeOnboarding = useLatestCallback(() =>
    updateSettings({ hasCompletedOnboarding: true }),
  );

  useEffect(() => {
    if (userId) {
      completeOnboarding();
    }
  }, [userId, completeOnboarding]);

  return completeOnboarding;
}
