import { fireEvent, screen } from '@testing-library/react-native';
import { createEntryRecords } from '../../../dev/sample/sampleRecords';
import { setAppState } from '../../../dev/testing/appSteps';
import { buildItem } from '../../../dev/testing/itemFactories';
import { createMemoryDatabaseFiles, renderApp } from '../../../dev/testing/renderApp';

const SUNDAY_EVENING = new Date(2027, 0, 10, 23, 50);

function createLunches(userId, namesByDate) {
  return Object.entries(namesByDate).flatMap(([date, nameLocal]) =>
    createEntryRecords(userId, { date, slot: 'lunch' }, [buildItem({ nameLocal })]),
  );
}

function queryEntries(name) {
  return screen.queryAllByRole('button', { name: new RegExp(`^${name}, `) });
}

it('invites the first meal on an empty day', async () => {
  await renderApp();

  expect(await screen.findByText('Dodajte prvi obrok')).toBeOnTheScreen();
});

it('shows the new, empty day when the app resumes offline after midnight', async () => {
  let now = SUNDAY_EVENING;
  const { server } = await renderApp({
    services: { getCurrentTime: () => now },
    createRecords: (userId) => createLunches(userId, { '2027-01-10': 'Sarma' }),
  });

  server.setNetwork('offline');
  now = new Date(2027, 0, 11, 7, 0);
  setAppState('active');

  expect(screen.getByText('Ponedeljak, 11. januar')).toBeOnTheScreen();
  expect(await screen.findByText('Dodajte prvi obrok')).toBeOnTheScreen();
});

it("shows only the selected day's rows when an earlier day's query ends last", async () => {
  const files = createMemoryDatabaseFiles();
  let releaseQuery;
  let heldQuery = null;
  const openUserDatabase = async (userId) => {
    const connection = await files.openUserDatabase(userId);
    const query = async (sql, parameters) => {
      if (parameters.includes('2027-01-09')) await heldQuery;
      return connection.query(sql, parameters);
    };
    return { ...connection, query };
  };
  await renderApp({
    services: {
      getCurrentTime: () => SUNDAY_EVENING,
      databaseFiles: { ...files, openUserDatabase },
    },
    createRecords: (userId) =>
      createLunches(userId, { '2027-01-09': 'Sarma', '2027-01-08': 'Gulaš' }),
  });

  heldQuery = new Promise((resolve) => (releaseQuery = resolve));
  fireEvent.press(screen.getByRole('radio', { name: 'Subota, 9. januar' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Petak, 8. januar' }));
  releaseQuery();
  await screen.findByRole('button', { name: /^Gulaš, / });

  expect([queryEntries('Gulaš').length, queryEntries('Sarma').length]).toEqual([1, 0]);
});

it('deletes an entry through its screen reader action', async () => {
  await renderApp({
    createRecords: (userId, today) => createLunches(userId, { [today]: 'Sarma' }),
  });

  fireEvent(queryEntries('Sarma')[0], 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  expect(await screen.findByText('Dodajte prvi obrok')).toBeOnTheScreen();
});
