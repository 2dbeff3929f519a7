import { useNavigation } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAppDispatch } from '../../store/hooks';
import { writeRefused } from '../../store/writeQueue/writeQueueSlice';

/** Tells the user when the server refuses one of their writes. */
export function useRefusedWriteEffect(): void {
  const { t } = useTranslation('app');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();

  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: writeRefused,
          effect: ({ payload }) =>
            showSnackbar({
              message: t('refusedWrites.notice', {
                title: payload.summary.title,
              }),
              action: {
                label: t('refusedWrites.view'),
                onPress: () => navigation.navigate('RefusedWrites'),
              },
            }),
        }),
      ),
    [dispatch, navigation, showSnackbar, t],
  );
}
