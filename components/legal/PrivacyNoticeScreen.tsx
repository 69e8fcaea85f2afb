import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentScreen } from './DocumentScreen';

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DocumentScreen
      document={t('legal.privacy', { returnObjects: true })}
      sections={[
        { name: 'account', icon: 'person' },
        { name: 'content', icon: 'chatbubbles' },
        { name: 'moderation', icon: 'flag' },
        { name: 'features', icon: 'notifications' },
        { name: 'technical', icon: 'construct' },
        { name: 'device', icon: 'phone-portrait' },
        { name: 'deletion', icon: 'trash' },
      ]}
    />
  );
}
