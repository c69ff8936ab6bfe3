/** What makes a TextField an odometer: large digits and a number pad. */
export const READING_INPUT = Object.freeze({
  large: true,
  icon: 'speedometer-outline',
  inputMode: 'numeric',
  autoComplete: 'off',
});
