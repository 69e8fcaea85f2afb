import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportReason } from '@/api/generated';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionTitle } from '@/components/common/SectionTitle';

import { REPORT_REASONS } from './reportReasons';

interface ReasonFieldProps {
  value: ReportReason | undefined;
  onValueChange: (reason: ReportReason) => void;
}

export function ReasonField({ value, onValueChange }: ReasonFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('moderation.question')}</SectionTitle>
      <RowGroup>
        {REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            label={t(`moderation.reasons.${reason}.label`)}
            description={t(`moderation.reasons.${reason}.description`)}
            isSelected={reason === value}
            onPress={() => onValueChange(reason)}
          />
        ))}
      </RowGroup>
    </>
  );
}
