import type { ReactNode } from 'react';
import type { Tone } from '../../theme/tones';
import { TextWithTerms } from '../glossary/TextWithTerms';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';

interface AdviceCardProps {
  tone: Tone;
  leading: ReactNode;
  overline: string;
  title: string;
  explanation: string;
  children?: ReactNode;
}

export function AdviceCard({
  tone,
  leading,
  overline,
  title,
  explanation,
  children,
}: AdviceCardProps) {
  return (
    <Card tone={tone} isHero>
      <Row gap="md">
        {leading}
        <Stack gap="none" isExpanded>
          <AppText variant="overline">{overline}</AppText>
          <AppText variant="headlineSmall" role="heading">
            {title}
          </AppText>
        </Stack>
      </Row>
      <AppText>
        <TextWithTerms text={explanation} />
      </AppText>
      {children}
    </Card>
  );
}
