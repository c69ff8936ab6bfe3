import { Button, ChoiceSheet, Page, Row } from '../components/common';
import PagedList from '../components/common/PagedList';
import ImportButton from '../components/Import/ImportButton';
import { PEOPLE_IMPORT } from '../components/Import/importKinds';
import InviteMessageSheet from '../components/People/InviteMessageSheet';
import MemberNumberSheet from '../components/People/MemberNumberSheet';
import PersonRow from '../components/People/PersonRow';
import usePeople from '../hooks/setup/usePeople';
import { RENEW } from '../utils/personActions';

const groupOf = (person) => person.group;

const asOption = ({ label, icon, effect, destructive }, value) => ({
  value,
  label,
  icon,
  subtitle: effect,
  tone: destructive ? 'error' : undefined,
});

export default function People({ navigation }) {
  const { query, people, me, chosen, sheet, choose, close, actionsFor, apply, busyWith } = usePeople();
  return (
    <Page
      scroll={false}
      footer={
        <Row wrap>
          <ImportButton kind={PEOPLE_IMPORT} />
          <Button
            icon="person-add-outline"
            label="Invite someone"
            style={{ flexGrow: 1 }}
            onPress={() => navigation.navigate('InviteForm')}
          />
        </Row>
      }
    >
      <PagedList
        query={query}
        items={people}
        groupOf={groupOf}
        renderRow={(person) => (
          <PersonRow
            person={person}
            isMe={person.id === me.id}
            busy={busyWith === person.id}
            onRenew={() => apply(person, RENEW)}
            onPress={actionsFor(person).length > 0 ? () => choose(person) : undefined}
          />
        )}
      />
      {sheet === 'menu' && (
        <ChoiceSheet
          title={chosen.name}
          options={actionsFor(chosen).map(asOption)}
          onChoose={(index) => apply(chosen, actionsFor(chosen)[index])}
          onClose={close}
        />
      )}
      {sheet === 'number' && <MemberNumberSheet member={chosen} onClose={close} />}
      {sheet === 'share' && <InviteMessageSheet invite={chosen} onClose={close} />}
    </Page>
  );
}
