import type { LucideIcon } from 'lucide-react-native';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReportReason } from '../../../domain/threads/reportTypes';

export const REPORT_REASON_ICONS: Record<ReportReason, LucideIcon> = {
  spam: Megaphone,
  harassment: MessageCircleWarning,
  hate: ShieldAlert,
  explicit: EyeOff,
  privacy: LockKeyhole,
  other: CircleEllipsis,
};
