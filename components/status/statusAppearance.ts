import type { Status } from '@/api/generated';
import type { IconName } from '@/components/common/Icon';
import type { ToneName } from '@/lib/colors';
import type { ReportValue } from '@/lib/status';

/** A status is always shown as an icon, a word and a colour. */
export const STATUS_APPEARANCE: Record<Status | ReportValue, { icon: IconName; tone: ToneName }> = {
  open: { icon: 'checkmark-circle', tone: 'success' },
  empty: { icon: 'checkmark-circle', tone: 'success' },
  normal: { icon: 'checkmark-circle', tone: 'success' },
  crowded: { icon: 'people', tone: 'warning' },
  full: { icon: 'alert-circle', tone: 'danger' },
  closed: { icon: 'remove-circle', tone: 'inverse' },
  unknown: { icon: 'help-circle', tone: 'neutral' },
};
