import { Fragment } from 'react';
import { useGlossary } from '../../hooks/glossary/useGlossary';
import { TermLink } from './TermLink';

/** `text` for the inside of an `AppText`, with the terms that it mentions linked. */
export function TextWithTerms({ text }: { text: string }) {
  const matches = useGlossary().findTerms(text);
  return (
    <>
      {matches.map(({ slug, startIndex, endIndex }, index) => (
        <Fragment key={slug}>
          {text.slice(matches[index - 1]?.endIndex ?? 0, startIndex)}
          <TermLink slug={slug}>{text.slice(startIndex, endIndex)}</TermLink>
        </Fragment>
      ))}
      {text.slice(matches.at(-1)?.endIndex ?? 0)}
    </>
  );
}
