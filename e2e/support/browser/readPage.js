/** Runs in the page. Lists what is on the focused screen (see ../screen.js), and keeps the elements for a tap. */
export function readPage() {
  const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'option'];
  const CONTROL = `button, a[href], input[type=checkbox], ${ROLES.map((role) => `[role=${role}]`).join(', ')}`;
  const FIELD = 'input:not([type=checkbox], [type=file]), textarea, select';
  const TEXT = '[dir=auto]:not(input, textarea), svg text';

  // Switches and some fields are transparent inputs laid over their drawing.
  const isShown = (element) =>
    !element.closest('[aria-hidden=true], [inert]') &&
    element.checkVisibility({ visibilityProperty: true, opacityProperty: !element.matches('input, select') });
  const shown = (within, selector) => [...within.querySelectorAll(selector)].filter(isShown);

  const dialog = shown(document, '[aria-modal=true]').at(-1);
  const elements = shown(document.body, `${CONTROL}, ${FIELD}, ${TEXT}, [aria-label], img[alt]`);
  window.thingsOnScreen = elements;

  return elements.map((element, index) => {
    const isTrue = (state) => element.getAttribute(`aria-${state}`) === 'true';
    const kind = element.matches(FIELD) ? 'field' : element.matches(CONTROL) ? 'control' : undefined;
    const ownTexts = () =>
      [element, ...shown(element, TEXT)].filter((part) => part.matches(TEXT) && part.closest(CONTROL) === element);
    const progress = element.getAttribute('aria-valuenow');
    return {
      index,
      kind,
      text: element.matches(TEXT) ? element.textContent : undefined,
      label: element.getAttribute('aria-label') ?? element.getAttribute('alt') ?? undefined,
      texts: kind === 'control' ? ownTexts().map((part) => part.textContent) : undefined,
      disabled: Boolean(element.disabled || element.readOnly) || isTrue('disabled'),
      checked: Boolean(element.checked) || ['checked', 'selected', 'pressed'].some(isTrue),
      value: kind === 'field' ? element.value : progress === null ? undefined : Number(progress),
      covered: dialog !== undefined && !dialog.contains(element),
    };
  });
}
