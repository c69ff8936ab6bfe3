/** react-native-maps has no web version, so a browser always shows the drawing. */
export const hasGoogleMap = () => false;

export default function GoogleMap() {
  return null;
}
