import { createElement } from 'react';

import iconsInUse from '../../iconsInUse';

const RealIonicons = jest.requireActual('@expo/vector-icons/Ionicons').default;
const kept = iconsInUse();

/** The real icon, but a test fails on one that doesn't exist or that the web build would leave out. */
export default function Ionicons(props) {
  if (!(props.name in kept)) console.error(`The web build has no icon "${props.name}". See app/iconsInUse.js.`);
  return createElement(RealIonicons, props);
}
Ionicons.font = RealIonicons.font;
