import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import type { Bean } from '../../../domain/beans/types';
import {
  catalogBeanSchema,
  findDuplicateBean,
} from '../../../domain/business/catalogBean';
import type { Venue } from '../../../domain/venues/types';
import { useCatalogBeans } from '../beans/useCatalogBeans';
import { useFormSubmission } from '../forms/useFormSubmission';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useVenueWriter } from './useVenueWriter';

export interface BeanEditorOptions {
  venue: Venue;
  /** Without one, the form creates a bean. */
  bean?: Bean;
  initialName?: string;
}

export type BeanForm = ReturnType<typeof useBeanEditor>['form'];

function getInitialValues({
  venue,
  bean,
  initialName = '',
}: BeanEditorOptions) {
  const isOwnRoast = bean
    ? bean.roasterId === venue.id
    : venue.kind === 'roaster';

  return {
    name: bean?.name ?? initialName,
    roasterName: isOwnRoast ? venue.name : (bean?.roasterName ?? ''),
    origin: bean?.origin ?? null,
    process: bean?.process ?? 'washed',
    roast: bean?.roast ?? 'light',
    notes: bean?.notes ?? [],
    acidity: bean?.acidity ?? null,
    body: bean?.body ?? null,
    sweetness: bean?.sweetness ?? null,
    glossaryTermIds: bean?.glossaryTermIds ?? [],
  };
}

export function useBeanEditor(options: BeanEditorOptions) {
  const { venue, bean } = options;
  const navigation = useNavigation();
  const { saveBean } = useVenueWriter(venue);
  const catalogBeans = useCatalogBeans();
  const [beanId] = useState(() => bean?.id ?? createUuid());
  const form = useSchemaForm(catalogBeanSchema, getInitialValues(options));
  const [name, roasterName, notes] = useWatch({
    control: form.control,
    name: ['name', 'roasterName', 'notes'],
  });

  const openBarWithBean = (pickedBeanId: string) =>
    navigation.dispatch(
      StackActions.popTo('BarManager', { venueId: venue.id, pickedBeanId }),
    );
  const submission = useFormSubmission(form, input => saveBean(beanId, input), {
    onSaved: bean ? undefined : () => openBarWithBean(beanId),
  });

  return {
    form,
    submission,
    previewBean: { name, roasterName, notes },
    duplicate: bean
      ? undefined
      : findDuplicateBean(
          { name, roasterName },
          catalogBeans.filter(({ id }) => id !== beanId),
        ),
    pickExistingBean(existingBean: Bean) {
      submission.allowLeaving();
      openBarWithBean(existingBean.id);
    },
  };
}
