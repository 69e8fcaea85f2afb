import type { ReactElement } from 'react';

import { RestrictionNotice } from '@/components/common/RestrictionNotice';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useUser } from '@/hooks/auth/useUser';

import { AccountRows } from './AccountRows';
import { GuestCard } from './GuestCard';
import { MemberRows } from './MemberRows';
import { ProfileHeader } from './ProfileHeader';
import { SettingsRows } from './SettingsRows';

export function ProfileScreen(): ReactElement {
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
