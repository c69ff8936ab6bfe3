import { useState } from 'react';
import { View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import ListRow from './ListRow';
import SearchField from './SearchField';
import Sheet from './Sheet';
import { SPACE } from '../../constants/tokens';
import { matching } from '../../utils/search';

const SEARCH_FROM = 9;
const MOST_SHOWN = 50;

function Choices({ options, value, onChoose, onClose }) {
  const [search, setSearch] = useState('');
  const found = matching(options, search, ({ label, subtitle }) => [label, subtitle]);
  return (
    <>
      {options.length >= SEARCH_FROM && (
        <View style={{ paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm }}>
          <SearchField label="Search" onSearch={setSearch} />
        </View>
      )}
      {found.slice(0, MOST_SHOWN).map((option) => {
        const chosen = value !== undefined && option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            {...(value !== undefined && { role: 'radio', 'aria-checked': chosen })}
            icon={option.icon}
            tone={option.tone}
            title={option.label}
            subtitle={option.subtitle}
            chevron={false}
            trailing={chosen && <Icon name="checkmark-circle" size={22} color="accent" />}
            onPress={() => {
              onClose();
              onChoose(option.value);
            }}
          />
        );
      })}
      {(found.length === 0 || found.length > MOST_SHOWN) && (
        <AppText center color="muted" style={{ padding: SPACE.lg }}>
          {found.length === 0 ? 'Nothing matches.' : `Search to find the other ${found.length - MOST_SHOWN}.`}
        </AppText>
      )}
    </>
  );
}

/**
 * A sheet of choices, which closes on a pick and gains a search field when long. With no `value` it is a menu.
 * @param {{options: {value: *, label: string, subtitle?: string, icon?: string, tone?: string}[]}} props
 */
export default function ChoiceSheet({ open, title, subtitle, ...props }) {
  return (
    <Sheet rows open={open} title={title} subtitle={subtitle} onClose={props.onClose}>
      <Choices {...props} />
    </Sheet>
  );
}
