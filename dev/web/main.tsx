import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createDevCloud } from './cloud';
import { createBrowserDevice } from './device';
import './page.css';
import { BookPanel } from './panel/BookPanel';
import { CloudPanel } from './panel/CloudPanel';
import { DevicePanel } from './panel/DevicePanel';

const services = { ...createBrowserDevice(), ...createDevCloud() };

const phoneRoot = createRoot(document.getElementById('phone')!);

// A phone runs one instance of the app. Tabs share the storage, so only the tab with this lock runs it.
phoneRoot.render(
  <p id="other-tab">
    Gallabahi is open in another tab. Close that tab to use it here.
  </p>,
);
void navigator.locks.request('app', () => {
  phoneRoot.render(<App services={services} />);
  return new Promise(() => {});
});

createRoot(document.getElementById('panel')!).render(
  <>
    <h1>Gallabahi dev tools</h1>
    <BookPanel />
    <DevicePanel />
    <CloudPanel />
  </>,
);
