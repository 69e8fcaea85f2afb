import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/RowGroup';
import { useSetting } from '@/hooks/common/useSetting';

import { LinkRow } from './LinkRow';
import { SettingRow } from './SettingRow';

/** The rows that guests and members share. */
export function SettingsRows(): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  const [appearance, setAppearance] = useSetting('appearance');
  return (
    <>
      <RowGroup>
        <SettingRow
          icon="language-outline"
          title={t('profile.language.title')}
          options={['system', 'en', 'ja']}
          value={language}
          getLabel={(option) => t(`profile.language.${option}`)}
          onValueChange={setLanguage}
        />
        <SettingRow
          icon="moon-outline"
          title={t('profile.appearance.title')}
          options={['system', 'light', 'dark']}
          value={appearance}
          getLabel={(option) => t(`profile.appearance.${option}`)}
          onValueChange={setAppearance}
        />
      </RowGroup>
      <RowGroup>
        <LinkRow icon="people-outline" label={t('legal.rules.title')} href="/rules" />
        <LinkRow icon="shield-checkmark-outline" label={t('legal.privacy.title')} href="/privacy" />
        <LinkRow icon="information-circle-outline" label={t('legal.about.title')} href="/about" />
      </RowGroup>
    </>
  );
}
