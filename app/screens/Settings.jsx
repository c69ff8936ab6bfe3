import AlertDeliveryCard from '../components/Alerts/AlertDeliveryCard';
import { GroupTitle, Page, Panel, Segments } from '../components/common';
import AccountPanel from '../components/Settings/AccountPanel';
import AlertToggles from '../components/Settings/AlertToggles';
import CompanyPanel from '../components/Settings/CompanyPanel';
import ProfilePanel from '../components/Settings/ProfilePanel';
import { InstallNotice, WebPushSwitch } from '../components/WebApp';
import useSession from '../hooks/common/useSession';
import { useAppearance } from '../settings/appearance';

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export default function Settings() {
  const { isAdmin } = useSession();
  const { appearance, setAppearance } = useAppearance();
  return (
    <Page title="Settings">
      <ProfilePanel />
      <InstallNotice withStatus />
      {isAdmin && (
        <>
          <GroupTitle>Alerts</GroupTitle>
          <AlertToggles />
        </>
      )}
      <WebPushSwitch />
      <AlertDeliveryCard />
      <GroupTitle>Appearance</GroupTitle>
      <Panel>
        <Segments label="Appearance" options={APPEARANCES} value={appearance} onChange={setAppearance} />
      </Panel>
      <GroupTitle>Company</GroupTitle>
      <CompanyPanel />
      <GroupTitle>Account</GroupTitle>
      <AccountPanel />
    </Page>
  );
}
