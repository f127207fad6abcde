import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';

import app from '../app.json';
import { App } from '../src/App';
import { createSession } from '../src/createSession';
import { Controls } from './controls/Controls';
import { device } from './standIns';
import { loadFiles } from './standIns/files';

const session = createSession(device);

const Root = () => <App session={session} />;

AppRegistry.registerComponent(app.name, () => Root);

// In a narrow window the controls are below the app, and a reload should show the app.
window.history.scrollRestoration = 'manual';

// A phone has its fonts and files from the start, so the preview waits for them.
Promise.all([loadFiles(), ...[...document.fonts].map(font => font.load())]).then(() => {
  AppRegistry.runApplication(app.name, { rootTag: document.getElementById('app') });
  createRoot(document.getElementById('controls')).render(<Controls />);
});
