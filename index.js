import { AppRegistry } from 'react-native';

import app from './app.json';
import { App } from './src/App';
import { createSession } from './src/createSession';
import { device } from './src/device';

// Android starts this file with no screen for an alert's buttons and for a change of time zone.
const session = createSession(device);
session.open();

const Root = () => <App session={session} />;

AppRegistry.registerComponent(app.name, () => Root);
