import { searchKey } from '@prestart/domain';

/** The items that hold every typed word, in any order, ignoring case, accents and punctuation. */
export function matching(items, search, textsOf) {
  const words = search.split(/\s+/).map(searchKey).filter(Boolean);
  if (words.length === 0) return [...items];
  return items.filter((item) => {
    const text = searchKey(textsOf(item).join(' '));
    return words.every((word) => text.includes(word));
  });
}

export const matchingVehicles = (vehicles, search) =>
  matching(vehicles, search, ({ registration, name, type }) => [registration, name, type]);
