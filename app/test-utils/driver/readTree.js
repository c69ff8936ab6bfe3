import { StyleSheet } from 'react-native';

const CONTROL_ROLES = new Set(['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'option']);
const TEXTS = new Set(['Text', 'RCTText', 'RNSVGText']);

export const isSwitch = ({ type }) => type === 'RCTSwitch' || type === 'AndroidSwitch';
export const isPicker = ({ type }) => /^RNC(Android\w+)?Picker$/.test(type);

const isHidden = (props) =>
  props['aria-hidden'] ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants' ||
  StyleSheet.flatten(props.style)?.display === 'none';

const isDialog = ({ type, props }) => type === 'Modal' || props['aria-modal'] || props.accessibilityViewIsModal;

const textIn = (node) => (typeof node === 'string' ? node : node.children.map(textIn).join(''));

function kindOf(node) {
  if (node.type === 'TextInput' || isPicker(node)) return 'field';
  const role = node.props.role ?? node.props.accessibilityRole;
  return CONTROL_ROLES.has(role) || isSwitch(node) ? 'control' : undefined;
}

function describe(node, kind) {
  const { props } = node;
  const isTrue = (state) => (props[`aria-${state}`] ?? props.accessibilityState?.[state]) === true;
  const picked = () => props.items[props.selectedIndex ?? props.selected]?.value;
  const typed = () => props.value ?? props.defaultValue ?? '';
  return {
    node,
    kind,
    label: props['aria-label'] ?? props.accessibilityLabel ?? props.alt,
    texts: kind === 'control' ? [] : undefined,
    disabled: isTrue('disabled') || props.editable === false || props.readOnly === true,
    checked: isTrue('checked') || isTrue('selected') || (isSwitch(node) && (props.value ?? props.on) === true),
    value:
      kind === 'field'
        ? isPicker(node)
          ? picked()
          : typed()
        : (props['aria-valuenow'] ?? props.accessibilityValue?.now),
  };
}

/** Lists what is on the focused screen of a rendered app, as e2e/support/screen.js describes. */
export function readTree(root) {
  const things = [];
  let topDialog;

  function visit(node, { control, dialog, inText }) {
    if (typeof node === 'string') return;
    if (typeof node.type === 'string') {
      if (isHidden(node.props)) return;
      if (isDialog(node)) topDialog = dialog = node;
      const thing = { ...describe(node, kindOf(node)), dialog };
      if (thing.kind === 'control') control = thing;
      if (TEXTS.has(node.type) && !inText) {
        inText = true;
        thing.text = textIn(node);
        control?.texts.push(thing.text);
      }
      if (thing.kind || thing.text || thing.label) things.push(thing);
    }
    for (const child of node.children) visit(child, { control, dialog, inText });
  }

  visit(root, {});
  return things.map(({ dialog, ...thing }) => ({ ...thing, covered: dialog !== topDialog }));
}
