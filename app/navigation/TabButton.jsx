import { Icon, Touch } from '../components/common';

/** One tab, in the dock or the side bar. `children(icon, color)` lays out its icon and its label. */
export default function TabButton({ tab: { label, icon }, open, children, ...props }) {
  const color = open ? 'accent' : 'soft';
  return (
    <Touch role="tab" aria-label={label} aria-selected={open} {...props}>
      {children(<Icon name={open ? icon : `${icon}-outline`} size={22} color={color} />, color)}
    </Touch>
  );
}
