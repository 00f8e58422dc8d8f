import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createDevCloud } from './cloud';
import { createBrowserDevice } from './device';
import './page.css';
import { BookPanel } from './panel/BookPanel';
import { CloudPanel } from './panel/CloudPanel';
import { DevicePanel } from './panel/DevicePanel';

const services = { ...createBrowserDevice(), ...createDevCloud() };

createRoot(document.getElementById('phone')!).render(
  <App services={services} />,
);

createRoot(document.getElementById('panel')!).render(
  <>
    <h1>Gallabahi dev tools</h1>
    <BookPanel />
    <DevicePanel />
    <CloudPanel />
  </>,
);
