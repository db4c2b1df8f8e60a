import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { launch } from './src/launch';

const launched = launch();

AppRegistry.registerComponent(name, () => () => <App {...launched} />);
