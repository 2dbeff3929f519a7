import { useOpenTerm } from '../../context/GlossarySheetContext';
import type { ColorRole } from '../../theme/colors';
import { LinkText } from '../ui/RichText';

/** Text inside an `AppText` that opens the term `slug`; plain text without one. */
export function TermLink({
  slug,
  colorRole,
  children,
}: {
  slug: string | null;
  colorRole?: ColorRole;
  children: string;
}) {
  const openTerm = useOpenTerm();
  return slug ? (
    <LinkText colorRole={colorRole} onPress={() => openTerm(slug)}>
      {children}
    </LinkText>
  ) : (
    children
  );
}
