import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Tone } from '../../theme/tones';
import { TextWithTerms } from '../glossary/TextWithTerms';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';

const MIN_TITLE_WIDTH = 170;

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
  const flexBasis = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;

  return (
    <Card tone={tone} isHero>
      <Row gap="md" isWrapping>
        {leading}
        <Stack gap="none" style={[styles.title, { flexBasis }]}>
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

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1 } });
