import { createRoot } from 'react-dom/client';
import { App } from '../src/App';

createRoot(document.getElementById('root')!).render(<App />);

// Absent in private windows, where the app then needs its server to start.
navigator.serviceWorker?.register('/serviceWorker.js');
