import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentScreen } from './DocumentScreen';

export function CommunityRulesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DocumentScreen
      document={t('legal.rules', { returnObjects: true })}
      sections={[
        { name: 'safety', icon: 'car-sport' },
        { name: 'honesty', icon: 'eye' },
        { name: 'privacy', icon: 'camera' },
        { name: 'respect', icon: 'heart' },
        { name: 'enforcement', icon: 'flag' },
      ]}
    />
  );
}
