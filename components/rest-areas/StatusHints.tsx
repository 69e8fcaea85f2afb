import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestArea } from '@/api/generated';
import { IconLine } from '@/components/common/IconLine';
import { useNowSelector } from '@/hooks/common/useClock';
import { useCurrentHourLevel } from '@/hooks/predictions/useCurrentHourLevel';
import { formatLevel } from '@/lib/predictions';
import { getReportValue } from '@/lib/status';
import { formatRelativeTime } from '@/lib/time';

interface StatusHintsProps {
  restArea: RestArea;
}

/** Shown when there is no current status: the last report and this hour's estimate. */
export function StatusHints({ restArea: { id, lastReport } }: StatusHintsProps): ReactElement {
  const { t } = useTranslation();
  const level = useCurrentHourLevel(id);
  const lastReportText = useNowSelector((nowMs) => {
    const value = lastReport && getReportValue(lastReport);
    if (!value) return t('restAreas.noReportsYet');
    const time = formatRelativeTime(lastReport.createdAt, nowMs, t);
    return t('restAreas.lastReportValue', { value: t(`status.report.${value}`), time });
  });
  return (
    <>
      <IconLine icon="time-outline">{lastReportText}</IconLine>
      {level !== null && (
        <IconLine icon="stats-chart">{t('restAreas.hourEstimate', { level: formatLevel(level, t) })}</IconLine>
      )}
    </>
  );
}
