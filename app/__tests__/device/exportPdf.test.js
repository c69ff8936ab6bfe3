import { setOnline } from '@react-native-community/netinfo';
import { act, renderHook } from '@testing-library/react-native';
import { printer } from 'expo-print';
import { Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import sharp from 'sharp';

import useExportPdf from '../../hooks/records/useExportPdf';
import { photoFiles } from '../../services/device/photoFiles';
import { pickPhotos } from '../../services/device/photoPicker';
import { phoneState } from '../../test-utils/phoneState';
import { modelOf, samplePrestart } from '../../test-utils/samplePrestart';
import { withRuntime } from '../../test-utils/withRuntime';

const app = withRuntime();
const shared = () => phoneState('shared', () => []);

async function exportPdf(prestart) {
  const { result } = renderHook(useExportPdf, app);
  await act(() => result.current.exportPdf(modelOf(prestart)));
  expect(result.current.isExporting).toBe(false);
}

test('shares an A4 file under its proper name, as often as asked', async () => {
  const prestart = { ...samplePrestart({ faults: 0 }), registration: 'AB/12' };
  await exportPdf(prestart);
  await exportPdf(prestart);

  const file = { name: 'prestart_AB-12_2026-03-04.pdf', mimeType: 'application/pdf' };
  expect(shared()).toMatchObject([file, file]);
  expect(printer().jobs[0]).toMatchObject({ width: 595, height: 842, margins: { left: 42 } });
  expect(shared()[0].text.includes('@page')).toBe(Platform.OS === 'android');
});

test('with no signal, a photo on the phone is shrunk into it, and one on the server is marked missing', async () => {
  setOnline(false);
  const prestart = samplePrestart({ photosPerFault: 2 });
  prestart.defects[0].photo_paths[0] = await photoFiles.keep((await pickPhotos({ source: 'camera' }))[0]);
  await exportPdf(prestart);

  const [{ text }] = shared();
  const thumbnail = Buffer.from(text.match(/base64,([^"]+)/)[1], 'base64');
  expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 320, height: 240 });
  expect(text).toContain('Photo could not be loaded');
});

test('a failure to print is shown', async () => {
  const show = jest.spyOn(Toast, 'show');
  printer().failure = new Error('Error occurred while saving PDF');
  await exportPdf(samplePrestart({ faults: 0 }));
  expect(show.mock.calls[0][0].props.title).toBe("The PDF couldn't be made");
  expect(shared()).toEqual([]);
});
