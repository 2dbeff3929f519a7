import {
  StateIllustration,
  type StateIllustrationName,
} from '../artwork/StateIllustration';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

interface IntroCardProps {
  illustration: StateIllustrationName;
  message: string;
}

/** States the purpose of the list below it. */
export function IntroCard({ illustration, message }: IntroCardProps) {
  return (
    <Card tone="primary" isHero padding="lg">
      <Row gap="lg">
        <StateIllustration name={illustration} size={72} />
        <AppText>{message}</AppText>
      </Row>
    </Card>
  );
}
