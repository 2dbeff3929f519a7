import type { PropsWithChildren } from 'react';
import type { ColorRole } from '../../theme/colors';
import { AppText } from './AppText';
import { Stack } from './Stack';

interface TitleBlockProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  subtitleVariant?: 'bodySmall' | 'bodyMedium';
  color?: ColorRole;
}

/** A title over a subtitle that takes the remaining width of a `Row`. */
export function TitleBlock({
  title,
  subtitle,
  subtitleVariant = 'bodySmall',
  color,
  children,
}: TitleBlockProps) {
  return (
    <Stack gap="xxs" isExpanded>
      <AppText variant="titleMedium" color={color}>
        {title}
      </AppText>
      {!!subtitle && (
        <AppText variant={subtitleVariant} isMuted>
          {subtitle}
        </AppText>
      )}
      {children}
    </Stack>
  );
}
