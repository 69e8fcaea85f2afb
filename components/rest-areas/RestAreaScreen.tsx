import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { RestArea } from '@/api/generated';
import { FollowButton } from '@/components/alerts/FollowButton';
import { Disclaimer } from '@/components/common/Disclaimer';
import { Footer } from '@/components/common/Footer';
import { Header } from '@/components/common/Header';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { TodayCard } from '@/components/predictions/TodayCard';
import { useRequireMember } from '@/hooks/auth/useRequireMember';
import { useOpenLink } from '@/hooks/common/useOpenLink';
import { useTheme } from '@/hooks/common/useTheme';
import { useRefreshRestAreas } from '@/hooks/rest-areas/useRefreshRestAreas';
import { useRestAreaLabels } from '@/hooks/rest-areas/useRestArea';

import { OpenNearby } from './OpenNearby';
import { RestAreaActions } from './RestAreaActions';
import { StatusCard } from './StatusCard';

interface RestAreaScreenProps {
  restArea: RestArea;
}

export function RestAreaScreen({ restArea }: RestAreaScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name, route } = useRestAreaLabels(restArea);
  const { isRefreshing, refreshRestAreas } = useRefreshRestAreas();
  const requireMember = useRequireMember();
  const openLink = useOpenLink();
  const { id, nameJa, officialUrl } = restArea;
  // Road signs show the Japanese name, so a reader of English gets it too.
  const subtitle = [name === nameJa ? '' : nameJa, route].filter(Boolean).join(' · ');

  function handleReport(): void {
    requireMember(() => router.navigate(`/rest-areas/${id}/report`));
  }

  return (
    <Screen
      header={<Header title={name} subtitle={subtitle} hasBackButton trailing={<FollowButton restArea={restArea} />} />}
    >
      <ScrollContent
        hasBottomBar
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={refreshRestAreas} tintColor={colors.accent} />
        }
      >
        <StatusCard restArea={restArea} onReportPress={handleReport} />
        <PhotoStrip restArea={restArea} />
        <OpenNearby restArea={restArea} />
        <TodayCard restArea={restArea} />
        {officialUrl !== null && (
          <RowGroup>
            <ListRow icon="open-outline" label={t('restAreas.officialSite')} onPress={() => openLink(officialUrl)} />
          </RowGroup>
        )}
      </ScrollContent>
      <Footer>
        <Disclaimer />
        <RestAreaActions restAreaId={id} onReportPress={handleReport} />
      </Footer>
    </Screen>
  );
}
