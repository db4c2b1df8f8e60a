import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { launch } from '../src/launch';
import { openDeviceStorage } from '../src/store/deviceStorage';
import './page.css';
import { deviceValues, sampleSeason } from './sampleSeason.mjs';

const SAMPLE_DATABASE = 'doubles-bracket-sample';

const run = options =>
  AppRegistry.runApplication(name, {
    rootTag: document.getElementById('root'),
    initialProps: launch(options),
  });

/** The season is made on the first visit. What is then done to it lasts, as real data would. */
const runSample = async () => {
  const storage = openDeviceStorage(SAMPLE_DATABASE);
  if (!(await storage.keys()).length) {
    await storage.write(deviceValues(sampleSeason({ endsAt: Date.now() })));
  }
  run({ sample: SAMPLE_DATABASE });
};

// A browser fetches a font on its first use, by when it may be offline.
Promise.allSettled([...document.fonts].map(font => font.load()));

AppRegistry.registerComponent(name, () => App);
if (new URLSearchParams(location.search).has('sample')) runSample();
else run();
