import { draftsAsRuns } from '../../redux/draftsMigration';
import { draftPhotos } from '../../redux/draftsSlice';
import { formsPutAside, savedFaults, stillToAnswer } from '../../services/checklist/draftView';

const item = (label) => ({ id: label, key: `${label} key`, label, section: 'Cab', required: true });
const CUT = { client_id: 'cut', description: 'Cut', severity: 'major', photos: ['cut.jpg'] };

// What 1.0.0's fixture lacks: a saved fault under an open edit, a half-typed Worse, and a shift's form.
const STORED = {
  localRecords: { shifts: { shift1: { vehicle_id: 'v2', registration: 'OLD1' } } },
  drafts: {
    sam: {
      draft: {
        id: 'check',
        vehicle: { id: 'v1', registration: 'ABC123' },
        template: { items: ['Brakes', 'Tyres', 'Mirrors'].map(item) },
        odometer: 1200,
        repairs: [],
        answers: {
          Brakes: { item_id: 'Brakes', value: 'pass' },
          Tyres: { item_id: 'Tyres', value: 'fail', fault: CUT },
        },
        spent_ms: 9000,
      },
      forms: {
        Tyres: { ...CUT, description: 'Cut to the cords' },
        Mirrors: { description: 'Fell off', severity: null, photos: [], repeat_of: 'known' },
        shift: { description: 'Wiper', severity: 'minor', photos: ['wiper.jpg'], shift_id: 'shift1' },
      },
      openForm: 'Mirrors',
    },
  },
};

test("1.0.0's answers, saved faults and half-typed faults all keep their places", () => {
  const drafts = draftsAsRuns(STORED).drafts.sam;
  const { draft, forms, openForm } = drafts;
  expect(stillToAnswer(draft)).toMatchObject([{ label: 'Mirrors' }]);
  expect(savedFaults(draft)).toMatchObject([{ ...CUT, item_label: 'Tyres' }]);
  expect(forms[openForm]).toMatchObject({ description: 'Fell off', item_label: 'Mirrors', worse: true });
  expect(formsPutAside(forms, openForm)).toMatchObject([
    { description: 'Wiper', shift_id: 'shift1', vehicle: { id: 'v2' } },
    { description: 'Cut to the cords', client_id: 'cut', answer_id: savedFaults(draft)[0].answer_id },
  ]);
  expect(new Set(draftPhotos(drafts))).toEqual(new Set(['cut.jpg', 'wiper.jpg']));
});
