import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createBrowserServices } from './browserServices';

createRoot(document.getElementById('root')!).render(<App services={createBrowserServices()} />);
