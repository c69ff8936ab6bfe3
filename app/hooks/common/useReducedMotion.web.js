// Reanimated's own would bring all of Reanimated into the first screen.
const preference = matchMedia('(prefers-reduced-motion: reduce)');

export default function useReducedMotion() {
  return preference.matches;
}
