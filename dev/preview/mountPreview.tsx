import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { createAppRuntime } from '../../src/runtime/createAppRuntime';
import { createDeviceStorage } from '../../src/services/device/deviceStorage';
import type { Services } from '../../src/services/services';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeClock } from '../fakes/fakeClock';
import { seedStorage } from '../seedStorage';
import { applyFontScale } from './applyFontScale';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserFileExchange } from './browserFileExchange';
import { browserPdfRenderer } from './browserPdfRenderer';
import { browserViewCapture } from './browserViewCapture';
import { ControlPanel } from './ControlPanel';
import { createPreviewAccountServices } from './previewAccount';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

const CLOCK_STEP_MS = 50;

function renderInto(elementId: string, content: ReactNode): void {
  const element = document.getElementById(elementId);
  if (!element) {
    throw new Error(`index.html has no element with id "${elementId}"`);
  }
  createRoot(element).render(content);
}

function advanceInRealTime(clock: FakeClock): void {
  let previousMs = Date.now();
  setInterval(() => {
    const elapsedMs = Date.now() - previousMs;
    previousMs += elapsedMs;
    clock.advanceBy(elapsedMs);
  }, CLOCK_STEP_MS);
}

function readStartInstant(): string {
  // A "+" in an unencoded offset arrives as a space.
  const now = new URLSearchParams(location.search).get('now')?.replace(' ', '+') ?? new Date().toISOString();
  if (Number.isNaN(Date.parse(now))) {
    document.body.textContent = `now (${now}) must be an ISO instant, such as 2024-08-15T10:00+05:30`;
    throw new RangeError(document.body.textContent);
  }
  return now;
}

export async function mountPreview(): Promise<void> {
  const fakes = createFakeServices({
    now: readStartInstant(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const services: Services = {
    ...fakes,
    storage: createDeviceStorage(),
    dateTimePicker: { kind: 'inline', Picker: BrowserDateTimePicker },
    fileExchange: createBrowserFileExchange(),
    pdfRenderer: browserPdfRenderer,
    viewCapture: browserViewCapture,
    account: createPreviewAccountServices(fakes.network),
  };
  if (window.divoSeed && (await services.storage.getAllKeys()).length === 0) {
    await seedStorage(services, window.divoSeed);
  }
  advanceInRealTime(fakes.clock);
  suppressClickAfterDrag();
  const fontScale = Number(new URLSearchParams(location.search).get('fontScale'));
  if (fontScale > 0) {
    applyFontScale(fontScale);
  }

  const runtime = createAppRuntime(services);
  window.divo = { runtime, fakes };
  renderInto('phone', <App runtime={runtime} />);
  renderInto('panel', <ControlPanel runtime={runtime} fakes={fakes} />);
}
