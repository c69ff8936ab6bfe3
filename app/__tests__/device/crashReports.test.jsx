import { crashlytics } from '@react-native-firebase/crashlytics';
import { render, screen, userEvent } from '@testing-library/react-native';
import { build } from 'expo-constants';
import { Text } from 'react-native';

import CrashBoundary from '../../components/Crash/CrashBoundary';
import { crashReporter } from '../../services/crash/crashReporter';

function configure({ linked }) {
  build().crashReports = { ios: true, android: true };
  crashlytics().linked = linked;
}

test('reports carry the member and company, until sign-out', async () => {
  configure({ linked: true });
  await crashReporter.identify({ memberId: 'm1', companyId: 'c1' });
  await crashReporter.record('not even an Error');
  expect(crashlytics().attributes).toEqual({ member_id: 'm1', company_id: 'c1' });
  expect(crashlytics().errors).toEqual([new Error('not even an Error')]);

  await crashReporter.identify({ memberId: null, companyId: null });
  expect(crashlytics().attributes).toEqual({ member_id: '', company_id: '' });
});

test.each([
  ['is not configured', () => (crashlytics().linked = true)],
  ['was left out of the build', () => configure({ linked: false })],
  ['fails', () => [configure({ linked: true }), (crashlytics().failure = new Error('unreachable'))]],
])('nothing happens when Crashlytics %s', async (_, arrange) => {
  arrange();
  await crashReporter.identify({ memberId: 'm1', companyId: 'c1' });
  await crashReporter.record(new Error('lost'));
  expect(crashlytics()).toMatchObject({ errors: [] });
  expect(crashlytics().attributes).toEqual({});
});

test('a crash with no providers at all is reported, and the app comes back', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  configure({ linked: true });
  let failure = new Error('the theme is broken');
  function Screen() {
    if (failure) throw failure;
    return <Text>Home</Text>;
  }

  render(
    <CrashBoundary onError={crashReporter.record}>
      <Screen />
    </CrashBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(crashlytics().errors).toEqual([failure]);

  failure = null;
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Home')).toBeOnTheScreen();
});
