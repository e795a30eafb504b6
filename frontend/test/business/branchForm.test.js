import { createSchedule } from '@askaround/common/schedule';
import { screen } from '@testing-library/react-native';
import { addInterval } from '../../src/screens/business/schedule/intervals';
import { press, type } from '../helpers/gestures';
import { page } from '../helpers/renderApp';
import { renderAsOwner, SABO } from './samples';

const SPLIT_DAY = [
  ['08:00', '13:00'],
  ['14:00', '18:00'],
];

/** Opens the form, and returns a function that saves it and gives the request body. */
async function openBranchForm(branch) {
  const { callsTo } = await renderAsOwner('/selling/ember/branch?branchId=sabo', {
    'GET /branches/sabo': { ...SABO, ...branch },
    'PATCH /branches/sabo': SABO,
  });
  return async function saveForm() {
    await press('Save');
    return callsTo('PATCH /branches/sabo')[0].body;
  };
}

test('a day with a break is copied to the chosen days only', async () => {
  const saveForm = await openBranchForm();
  await press('Mon–Sat 8–18', 'radio');
  await press(/^Monday/);
  await press('Add a break');
  await press('Sun', 'checkbox');
  await press('Done');
  const { schedule } = await saveForm();
  expect(schedule).toMatchObject({ mon: SPLIT_DAY, tue: [['08:00', '18:00']], sun: SPLIT_DAY });
});

test('an unchanged schedule can be applied to all branches', async () => {
  const schedule = createSchedule(() => SPLIT_DAY);
  const saveForm = await openBranchForm({ schedule });
  await press('Use these hours at all branches', 'switch');
  expect(await saveForm()).toEqual({ schedule, scheduleForAll: true });
});

test('editing the typed hours keeps the schedule that the form shows', async () => {
  const schedule = createSchedule(() => SPLIT_DAY);
  const saveForm = await openBranchForm({ schedule, hours: 'Daily 8am-6pm' });
  await type('Opening hours in words', 'Ring first');
  expect(await saveForm()).toMatchObject({ hours: 'Ring first', schedule });
});

test('hours typed with no schedule are sent alone, for the server to parse', async () => {
  const saveForm = await openBranchForm();
  await type('Opening hours in words', 'Daily 8am-6pm');
  expect(await saveForm()).toEqual({ hours: 'Daily 8am-6pm' });
});

test('a morning gets its next interval after a break', () => {
  expect(addInterval([['06:00', '10:00']])).toEqual([
    ['06:00', '10:00'],
    ['11:00', '14:00'],
  ]);
});

test('a night has no room for another interval', () => {
  expect(addInterval([['18:00', '02:00']])).toBeNull();
});

test('closing for a day counts from the branch’s date, not the phone’s', async () => {
  jest.setSystemTime(new Date('2030-01-07T12:00:00Z'));
  const { callsTo } = await renderAsOwner('/selling/ember/branches', {
    'GET /businesses/ember/branches': page([{ ...SABO, utcOffsets: [{ minutes: 13 * 60 }] }]),
    'GET /branches/sabo/removal': page([], { count: 0, boosts: { count: 0, items: [] } }),
  });
  await press('Close for a while, Sabo');
  await screen.findByRole('button', { name: 'Close branch', disabled: false });
  await press('Close branch');
  expect(callsTo('PATCH /branches/sabo')[0].body).toEqual({ closedUntil: '2030-01-09' });
});

test('a sold-out switch whose write fails goes back and offers Retry', async () => {
  await renderAsOwner('/selling', {
    'GET /businesses/ember/branches': page([{ ...SABO, soldOut: false }]),
  });
  await press('Mark sold out, Rice');
  await press('Sabo', 'switch');
  expect(screen.getByRole('switch', { name: 'Sabo' })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a sold-out branch is restocked from the product’s form', async () => {
  const { callsTo } = await renderAsOwner('/selling/ember/product?productId=rice', {
    'GET /businesses/ember/branches': page([{ ...SABO, soldOut: true }]),
  });
  await press('Stock by branch');
  await press('Sabo', 'switch');
  expect(callsTo('PUT /products/rice/sold-out')[0].body).toEqual({
    branchId: 'sabo',
    soldOut: false,
  });
});
