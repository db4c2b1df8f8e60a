import { lightFormat } from 'date-fns/lightFormat';
import { encode } from 'js-base64';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { ask } from '../../../components/overlay/overlays';

/** Opens the phone's share sheet with what `prepare` resolves to. Closing it is no failure. */
const share = async prepare => {
  try {
    await Share.open({ ...(await prepare()), failOnCancel: false });
  } catch (error) {
    await ask({ title: 'Could not share', message: error.message });
  }
};

// Only `filenames` gives a file the same name on both phones, and Android hands other apps only
// those files that are in internal storage.
const asFile = (name, type, base64) => ({
  urls: [`data:${type};base64,${base64}`],
  filenames: [name],
  type,
  useInternalStorage: true,
});

export const fileName = (subject, time, ending) =>
  `doubles-${subject}-${lightFormat(time, 'yyyy-MM-dd')}.${ending}`;

export const shareText = message => share(() => ({ message }));

export const shareFile = (name, type, text) => share(() => asFile(name, type, encode(text)));

export const sharePicture = (name, viewRef) =>
  share(async () => {
    // iOS's usual way of drawing a view leaves a tall one blank.
    const options = { format: 'png', result: 'base64', useRenderInContext: true };
    return asFile(name, 'image/png', await captureRef(viewRef, options));
  });
