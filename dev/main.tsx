import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createBrowserServices } from './browserServices';
import { dropRetargetedClicks } from './dropRetargetedClicks';

dropRetargetedClicks();
createRoot(document.getElementById('root')!).render(<App services={createBrowserServices()} />);
