import { Button, ChoiceSheet, Page, PagedList } from '../components/common';
import PersonRow from '../components/People/PersonRow';
import usePeople from '../hooks/setup/usePeople';

const groupOf = (person) => person.group;

const asOption = ({ label, icon, effect, destructive }, value) => ({
  value,
  label,
  icon,
  subtitle: effect,
  tone: destructive ? 'error' : undefined,
});

export default function People({ navigation }) {
  const { query, people, me, chosen, choose, changesFor, apply } = usePeople();
  return (
    <Page
      scroll={false}
      footer={
        <Button icon="person-add-outline" label="Invite someone" onPress={() => navigation.navigate('InviteForm')} />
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
            onPress={changesFor(person).length > 0 ? () => choose(person) : undefined}
          />
        )}
      />
      {chosen && (
        <ChoiceSheet
          title={chosen.name}
          options={changesFor(chosen).map(asOption)}
          onChoose={(index) => apply(chosen, changesFor(chosen)[index])}
          onClose={() => choose(null)}
        />
      )}
    </Page>
  );
}
