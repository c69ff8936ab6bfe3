import { useState } from 'react';
import { View } from 'react-native';

import TrailerRow from './TrailerRow';
import { SPACE } from '../../constants/tokens';
import { matching } from '../../utils/search';
import { AppText, SearchField, Sheet } from '../common';

const SEARCH_FROM = 7;
const MOST_SHOWN = 50;

const rankOf = ({ vehicle, blockReason }) => (blockReason ? 2 : Number(vehicle.in_use));

/** Picks one of useTrailerChoices' trailers, free ones first. One that can't be taken is listed with the reason. */
export default function TrailerSheet({ choices, onChoose, ...sheet }) {
  const [search, setSearch] = useState('');
  const found = matching(choices, search, ({ vehicle }) => [vehicle.registration, vehicle.name, vehicle.type]);
  function choose(choice) {
    sheet.onClose();
    onChoose(choice);
  }
  return (
    <Sheet rows {...sheet}>
      {choices.length >= SEARCH_FROM && (
        <View style={{ paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm }}>
          <SearchField label="Search trailers" onSearch={setSearch} />
        </View>
      )}
      {found
        .sort((a, b) => rankOf(a) - rankOf(b))
        .slice(0, MOST_SHOWN)
        .map((choice) => (
          <TrailerRow
            key={choice.vehicle.id}
            {...choice}
            onPress={choice.blockReason ? undefined : () => choose(choice)}
          />
        ))}
      {(found.length === 0 || found.length > MOST_SHOWN) && (
        <AppText center color="muted" style={{ padding: SPACE.lg }}>
          {found.length === 0 ? 'No trailer matches.' : `Search to find the other ${found.length - MOST_SHOWN}.`}
        </AppText>
      )}
    </Sheet>
  );
}
