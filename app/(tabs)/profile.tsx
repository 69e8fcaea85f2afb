import type { ReactElement } from 'react';

import { RestrictionNotice } from '@/components/common/RestrictionNotice';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { AccountRows } from '@/components/profile/AccountRows';
import { GuestCard } from '@/components/profile/GuestCard';
import { MemberRows } from '@/components/profile/MemberRows';
import { ProfileHeader } from '@/components/profile/ProfileHeader';
import { SettingsRows } from '@/components/profile/SettingsRows';
import { useUser } from '@/hooks/useUser';

export default function ProfileScreen(): ReactElement {
  const user = useUser();
  return (
    <Screen header={<ProfileHeader user={user} />}>
      <ScrollContent hasBottomBar>
        <RestrictionNotice />
        {user ? <MemberRows isAdmin={user.role === 'admin'} /> : <GuestCard />}
        <SettingsRows />
        {user && <AccountRows userId={user.id} />}
      </ScrollContent>
    </Screen>
  );
}
