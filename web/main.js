import { AppRegistry, InteractionManager } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { launch } from '../src/launch';
import { openDeviceStorage } from '../src/store/deviceStorage';
import './page.css';
import { deviceValues, sampleSeason } from './sampleSeason.mjs';

const FRAME_MS = 16;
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

// Without a deadline, lists draw their next rows in idle callbacks, which a browser may withhold.
InteractionManager.setDeadline(FRAME_MS);
// A browser fetches a font on its first use, by when it may be offline.
Promise.allSettled([...document.fonts].map(font => font.load()));

AppRegistry.registerComponent(name, () => App);
if (new URLSearchParams(location.search).has('sample')) runSample();
else run();
