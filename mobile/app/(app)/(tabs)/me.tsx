import type { ReactElement } from 'react';
import { AccountGate } from '@/components/account/AccountGate';
import { MyPage } from '@/components/account/MyPage';

export default function MeScreen(): ReactElement {
  return <AccountGate>{(user) => <MyPage user={user} />}</AccountGate>;
}
