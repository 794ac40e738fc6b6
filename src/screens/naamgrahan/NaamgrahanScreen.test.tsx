import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { SAMPLE_NAAMGRAHAN } from '../../../dev/sampleNaamgrahan';
import { launchOnEvent, selectFieldOption } from '../../../tests/support/eventActions';
import { exportBackup, restoreBackup } from '../../../tests/support/fileActions';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  performAction,
} from '../../../tests/support/launchApp';

const EVENT = buildEvent({ type: 'remembrance', title: 'Osti Freny Mistry', date: '2010-01-23' });
const NAME_LINES = [
  '',
  'The departed',
  '1. Ervad Dinshaw, Nar-asho',
  '2. Osti Jerbai, Ervad Dinshaw',
  '',
  'The living, for the Tandorosti',
  '1. Osti Freny',
  '2. Khurd Zal',
];

function storeNames({ runtime }, items) {
  return performAction(() => runtime.listStores.naamgrahan.updateState({ items }));
}

async function openNaamgrahan() {
  await openTab('More');
  await pressButton('Naamgrahan');
}

async function launchOnNaamgrahan(items = [], options) {
  const app = await launchApp(options);
  await storeNames(app, items);
  await openNaamgrahan();
  return app;
}

async function startName(title, name) {
  await pressButton('Add a name');
  await selectFieldOption('Title', title);
  await enterText('First name', name);
}

function listNames() {
  return screen.queryAllByText(/^\d+\. /).map(({ props }) => props.children);
}

test('Today reports a stored list that cannot be read', async () => {
  const { services } = await launchApp();
  await services.storage.setMany({ naamgrahan: '{"version":1,' });

  await restartApp(services);

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be read/);
});

describe('editing', () => {
  test('keeps an ancestor with her husband’s name after a restart', async () => {
    const { services } = await launchOnNaamgrahan();
    await startName('Osti', ' Jerbai ');
    await selectFieldOption('His title', 'Ervad');
    await enterText('His first name', 'Dinshaw');
    await pressButton('Save');

    await restartApp(services);
    await openNaamgrahan();

    expect(listNames()).toEqual(['1. Osti Jerbai, Ervad Dinshaw']);
  });

  test('names a living person without a relative', async () => {
    await launchOnNaamgrahan();
    await pressControl('radio', 'Living');
    await startName('Khurd', 'Zal');

    await pressButton('Save');

    expect(listNames()).toEqual(['1. Khurd Zal']);
  });

  test('assumes no title', async () => {
    await launchOnNaamgrahan();
    await startName('Osti', 'Jerbai');
    await enterText('His first name', 'Dinshaw');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a title.');
  });

  async function saveWithWriteFailure() {
    const { services } = await launchOnNaamgrahan();
    await startName('Osti', 'Jerbai');
    services.storage.failures.write = true;
    await pressButton('Save');
  }

  test('reports a failed write', async () => {
    await saveWithWriteFailure();

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  test('keeps the form after a failed write', async () => {
    await saveWithWriteFailure();

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Jerbai');
  });

  test('moves a name within its own group', async () => {
    await launchOnNaamgrahan(SAMPLE_NAAMGRAHAN);
    await pressButton('Change the order');

    await pressButton('Move up: Osti Jerbai, Ervad Dinshaw');

    expect(listNames()).toEqual(['1. Osti Jerbai, Ervad Dinshaw', '2. Ervad Dinshaw, Nar-asho']);
  });

  test('removes a name after a question', async () => {
    await launchOnNaamgrahan(SAMPLE_NAAMGRAHAN);
    await pressButton('1. Ervad Dinshaw, Nar-asho');

    await pressButton('Remove the name');
    await pressButton('Remove');

    expect(listNames()).toEqual(['1. Osti Jerbai, Ervad Dinshaw']);
  });
});

describe('a remembrance', () => {
  test('adds its person', async () => {
    await launchOnEvent(EVENT);
    await pressButton('Add to the Naamgrahan');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'In the Naamgrahan' })).toHaveTextContent(
      /Osti Freny, Nar-asho/,
    );
  });

  async function moveNamesakeToDeparted() {
    await pressButton('Add to the Naamgrahan');
    await pressControl('switch', 'Take Osti Freny off the living names');
    await pressButton('Save');
  }

  async function openLivingNames() {
    await pressButton('In the Naamgrahan');
    await pressControl('radio', 'Living');
  }

  test('can take its person off the living names', async () => {
    await storeNames(await launchOnEvent(EVENT), SAMPLE_NAAMGRAHAN);

    await moveNamesakeToDeparted();
    await openLivingNames();

    expect(listNames()).toEqual(['1. Khurd Zal']);
  });

  test('keeps its person off the living names when an older backup is restored', async () => {
    const app = await launchOnEvent(EVENT);
    await storeNames(app, SAMPLE_NAAMGRAHAN);
    let backupText;
    await performAction(async () => (backupText = await exportBackup(app.runtime)));
    await moveNamesakeToDeparted();

    await performAction(() => restoreBackup(app.runtime, backupText));
    await openLivingNames();

    expect(listNames()).toEqual(['1. Khurd Zal']);
  });

  test('prepares the request for the Baj that is open', async () => {
    await launchOnEvent(EVENT);
    await pressButton(/19 Jan 2026/);

    await pressButton('Prepare a request for the Agiary');

    expect(screen.getByText(/on Monday, 19 January 2026/)).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  async function launchOnSharing(kind, items = SAMPLE_NAAMGRAHAN) {
    const { services } = await launchOnNaamgrahan(items, { events: [EVENT] });
    await pressButton('Share or print');
    await pressControl('radio', kind);
    return services;
  }

  async function sendMessage({ sharing }) {
    await pressButton('Send as a message');
    return sharing.sharedTexts[0].split('\n');
  }

  test('sends the list alone', async () => {
    expect(await sendMessage(await launchOnSharing('The list'))).toEqual(['Naamgrahan', ...NAME_LINES]);
  });

  test('sends a request for the next Baj, with its Roj, Mah and date', async () => {
    const services = await launchOnSharing('Baj request');
    await selectFieldOption('Whose Baj\\?', EVENT.title);

    expect(await sendMessage(services)).toEqual([
      'Request for Baj prayers',
      'Please perform the Baj prayers for Osti Freny Mistry.',
      'The day is Roj Dae-pa-Adar, Mah Shehrevar (Shenshai), on Sunday, 19 January 2025.',
      ...NAME_LINES,
    ]);
  });

  test('sends a request for the next Muktad', async () => {
    expect(await sendMessage(await launchOnSharing('Muktad request'))).toEqual([
      'Request for Muktad prayers',
      'Please perform the 10 days of Muktad prayers for our family.',
      'The first day is Roj Ashtad, Mah Aspandarmad (Shenshai), on Tuesday, 5 August 2025.',
      'The last day is Gatha Vahishtoisht (Shenshai), on Thursday, 14 August 2025.',
      ...NAME_LINES,
    ]);
  });

  test('prints a name as text', async () => {
    const { pdfRenderer } = await launchOnSharing('The list', [{ ...SAMPLE_NAAMGRAHAN[1], name: '<ફ્રેની>' }]);

    await pressButton(/^Print/);

    expect(pdfRenderer.documents[0].body.markup).toContain('<li>Osti &#60;ફ્રેની&#62;</li>');
  });
});
