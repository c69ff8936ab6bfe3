import useInstalling from '../../hooks/webApp/useInstalling';
import { Button, Notice } from '../common';

const ADD = { icon: 'download-outline', title: 'Add Pre-Start to your Home Screen' };

function HowToInstall({ byHand, install }) {
  if (install) {
    return (
      <Notice {...ADD} message="It then opens like any other app.">
        <Button small kind="outline" label="Install" onPress={install} />
      </Notice>
    );
  }
  return (
    byHand && (
      <Notice
        {...ADD}
        message="Tap Share in the browser’s menu, then Add to Home Screen, and sign in there. It can’t see work that is still waiting here."
      />
    )
  );
}

/** How to install the web app, or what plain HTTP costs. `withStatus` adds whether it would open with no signal. */
export default function InstallNotice({ withStatus }) {
  const { isSecure, isKept, ...ways } = useInstalling();
  if (!isSecure) {
    return (
      <Notice
        tone="warning"
        icon="lock-open-outline"
        title="This address is not secure"
        message="Without https, the app can’t open with no signal, record a route or show notifications. Ask whoever runs your server for an https address."
      />
    );
  }
  return (
    <>
      <HowToInstall {...ways} />
      {withStatus &&
        (isKept ? (
          <Notice tone="success" title="Ready to open with no signal" />
        ) : (
          <Notice title="Not yet ready to open with no signal" message="Keep the app open where there is signal." />
        ))}
    </>
  );
}
