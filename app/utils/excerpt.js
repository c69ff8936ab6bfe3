import { tidyLine } from '@prestart/domain';

/** The start of a long text on one line, for a row or a toast. It never cuts a character in two. */
export function excerpt(text, most = 90) {
  const characters = [...tidyLine(text)];
  return characters.length > most ? `${characters.slice(0, most - 1).join('')}…` : characters.join('');
}
