import { AppRegistry } from 'react-native';

import app from './app.json';
import { App } from './src/App';
import { createSession } from './src/createSession';
import { device } from './src/device';

// The session exists before any screen, because Android runs alert buttons with none mounted.
const session = createSession(device);

const Root = () => <App session={session} />;

AppRegistry.registerComponent(app.name, () => Root);
