import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../ui/AppText';

const DIAMETER = 28;

export function StepNumber({ stepIndex }: { stepIndex: number }) {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <AppText variant="labelLarge" color="onSecondaryContainer">
        {stepIndex + 1}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  circle: {
    minWidth: DIAMETER,
    minHeight: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.secondaryContainer,
  },
}));
