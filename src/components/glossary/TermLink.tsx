import { useOpenTerm } from '../../context/GlossarySheetContext';
import { LinkText } from '../ui/RichText';

/** Text inside an `AppText` that opens the term `slug`; plain text without one. */
export function TermLink({
  slug,
  children,
}: {
  slug: string | null;
  children: string;
}) {
  const openTerm = useOpenTerm();
  return slug ? (
    <LinkText onPress={() => openTerm(slug)}>{children}</LinkText>
  ) : (
    children
  );
}
