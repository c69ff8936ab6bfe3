import { Notice } from '../common';

/** A page can only talk to the server that it came from. This twin also keeps expo-camera out of the web build. */
export default function ServerChanger() {
  return <Notice tone="neutral" message="To use another server in a browser, open that server’s address." />;
}
