import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Badge } from '../../ui/badge';

interface VerdictBadgeProps {
  isPass: boolean;
  /** Replaces "Pass" or "Not yet". */
  label?: string;
}

export function VerdictBadge({ isPass, label }: VerdictBadgeProps) {
  return isPass ? (
    <Badge label={label ?? 'Pass'} colour="exact" icon={Check} />
  ) : (
    <Badge label={label ?? 'Not yet'} colour="near" icon={Hourglass} />
  );
}
