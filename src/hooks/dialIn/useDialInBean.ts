import {
  dialInBeanSelected,
  selectDialInBeanId,
} from '../../store/dialIn/dialInSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useBeanCatalog } from '../beans/useBeanCatalog';

/** The bean being dialled in, which is remembered between launches. */
export function useDialInBean() {
  const dispatch = useAppDispatch();
  const beanId = useAppSelector(selectDialInBeanId);
  const { beansById } = useBeanCatalog();

  return {
    beanId,
    bean: beanId === null ? undefined : beansById.get(beanId),
    selectBean: (newBeanId: string | null) =>
      dispatch(dialInBeanSelected(newBeanId)),
  };
}
