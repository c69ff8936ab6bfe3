import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

import IconButton from './IconButton';
import TextBox from './TextBox';
import { SPACE } from '../../constants/tokens';

const PAUSE_MS = 150;

/** Calls `onSearch(text)` when typing pauses. Pass a stable function, such as a state setter. */
export default function SearchField({ label, onSearch }) {
  const [text, setText] = useState('');
  const search = useMemo(() => debounce(onSearch, PAUSE_MS), [onSearch]);
  useEffect(() => search.cancel, [search]);

  const change = (next) => {
    setText(next);
    search(next);
  };
  return (
    <TextBox
      onPage
      aria-label={label}
      placeholder={label}
      icon="search"
      value={text}
      onChangeText={change}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text !== '' && (
          <IconButton
            plain
            icon="close-circle"
            color="muted"
            label="Clear search"
            onPress={() => change('')}
            style={{ marginEnd: -SPACE.sm }}
          />
        )
      }
    />
  );
}
