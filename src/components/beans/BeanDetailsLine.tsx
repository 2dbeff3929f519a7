import { compact } from 'es-toolkit';
import { Fragment } from 'react';
import type { AnyBean } from '../../../domain/beans/types';
import {
  getProcessSlug,
  getRoastSlug,
} from '../../../domain/glossary/termUsage';
import { useBeanLabels } from '../../hooks/beans/useBeanLabels';
import { TermLink } from '../glossary/TermLink';
import { AppText } from '../ui/AppText';

/** The origin, process and roast; the last two open their glossary entries. */
export function BeanDetailsLine({ bean }: { bean: AnyBean }) {
  const { getOriginName, getProcessName, getRoastName } = useBeanLabels();
  const details = compact([
    bean.origin && { label: getOriginName(bean.origin), slug: null },
    bean.process && {
      label: getProcessName(bean.process),
      slug: getProcessSlug(bean),
    },
    bean.roast && { label: getRoastName(bean.roast), slug: getRoastSlug(bean) },
  ]);
  if (details.length === 0) {
    return null;
  }

  return (
    <AppText>
      {details.map(({ label, slug }, index) => (
        <Fragment key={label}>
          {index > 0 && ' · '}
          <TermLink slug={slug} colorRole="onSurface">
            {label}
          </TermLink>
        </Fragment>
      ))}
    </AppText>
  );
}
