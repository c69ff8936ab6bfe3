import { spacedPhone } from '@prestart/domain';

import { AppText, Button, Page, Panel } from '../components/common';
import CompanyRow from '../components/Company/CompanyRow';
import CreatePanel from '../components/Company/CreatePanel';
import DepartureNotice from '../components/Company/DepartureNotice';
import InvitePanel from '../components/Company/InvitePanel';
import AccountPanel from '../components/Settings/AccountPanel';
import useJoinOrCreate, { useOtherCompanies } from '../hooks/account/useJoinOrCreate';
import useSession from '../hooks/common/useSession';

export default function JoinOrCreate() {
  const { phone, status, departure, may_create_company } = useSession();
  const companies = useOtherCompanies();
  const {
    invites,
    invite,
    chooseInvite,
    joining,
    setWantsOwn,
    joinForm,
    createForm,
    timeZones,
    checkAgain,
    checking,
    checked,
  } = useJoinOrCreate();
  const newcomer = status === 'newcomer';
  const departed = Boolean(departure) && !invite && companies.others.length === 0;
  const noInvite = departed ? undefined : 'No invite yet';

  return (
    <Page>
      {departed && <DepartureNotice departure={departure} />}
      {newcomer && companies.others.length > 0 && (
        <Panel rows>
          {companies.others.map((membership) => (
            <CompanyRow key={membership.member_id} membership={membership} companies={companies} />
          ))}
        </Panel>
      )}
      {joining && (
        <>
          <InvitePanel form={joinForm} invites={invites} invite={invite} onChoose={chooseInvite} />
          {may_create_company && (
            <Button small kind="plain" label="Create a company instead" onPress={() => setWantsOwn(true)} />
          )}
        </>
      )}
      {!invite && (
        <Panel icon="mail-outline" title="Join a company" subtitle={checked ? 'Still no invite' : noInvite}>
          <AppText color="soft">Ask an admin to invite {spacedPhone(phone).replace(/ /g, '\u00a0')}.</AppText>
          <Button
            small
            kind="outline"
            icon="refresh"
            label="Check for an invite"
            busy={checking}
            onPress={checkAgain}
          />
        </Panel>
      )}
      {!joining && may_create_company && <CreatePanel form={createForm} timeZones={timeZones} />}
      {!joining && invite && <Button small kind="plain" label="See your invite" onPress={() => setWantsOwn(false)} />}
      {newcomer && <AccountPanel />}
    </Page>
  );
}
