import UserRound from 'lucide-react-native/icons/user-round';
import { Text, View } from 'react-native';
import { pickByHash } from '../../../domain/shared/hashText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';

const AVATAR_TONES = ['primary', 'secondary', 'tertiary', 'accent'] as const;

interface AvatarProps {
  /** Null for a guest or a deleted user. */
  name: string | null;
  /** Chooses the colour; defaults to `name`. */
  userId?: string | null;
  size?: number;
  hasUnreadDot?: boolean;
}

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

/** Decorative: the adjacent name or the enclosing button carries the label. */
export function Avatar({ name, userId, size = 44, hasUnreadDot }: AvatarProps) {
  const styles = useStyles();
  const { tones, fonts } = useAppTheme();
  const initials = getInitials(name ?? '');
  const tone: Tone = name
    ? pickByHash(AVATAR_TONES, userId ?? name)
    : 'neutral';
  const { container, content } = tones[tone];

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: container },
      ]}
    >
      {initials ? (
        <Text
          allowFontScaling={false}
          style={[
            fonts.semiBold,
            { color: content, fontSize: Math.round(size * 0.34) },
          ]}
        >
          {initials}
        </Text>
      ) : (
        <UserRound size={size / 2} color={content} />
      )}
      {hasUnreadDot && <View style={styles.unreadDot} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  unreadDot: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: 14,
    height: 14,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
