import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import { useAccount } from '../hooks/useAccount';
import AccountIdentity from './account/AccountIdentity';
import AccountSettings from './account/AccountSettings';
import DeleteAccountButton from './account/DeleteAccountButton';
import SignOutButton from './account/SignOutButton';
import SkillsCard from './account/SkillsCard';

export default function AccountScreen() {
  const account = useAccount();
  const isStaff = account.role === 'staff';

  return (
    <Screen>
      <ScrollContent>
        <AccountIdentity account={account} />
        {isStaff && <SkillsCard skills={account.skills} />}
        <AccountSettings showsAvailability={isStaff} />
        <SignOutButton />
        <DeleteAccountButton accountRole={account.role} />
      </ScrollContent>
    </Screen>
  );
}
