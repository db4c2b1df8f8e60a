import pick from 'lodash/pick';

const EVENT = [
  'debug_meta',
  'dist',
  'environment',
  'event_id',
  'level',
  'platform',
  'release',
  'sdk',
  'timestamp',
  ...['name', 'version'].map(key => `contexts.os.${key}`),
  ...['family', 'model'].map(key => `contexts.device.${key}`),
];
const EXCEPTION = ['type', 'mechanism.type', 'mechanism.handled'];
const FRAME = ['colno', 'filename', 'function', 'in_app', 'lineno', 'platform'];
const ERROR_CODE = /^[a-z]+([/-][a-z]+)*$/;

/**
 * What may leave the phone of a Sentry event: the kind of error and where it happened. Any message
 * might quote a name, an ID or a uid, so it gives way to the error's code, if there is one.
 */
export const withoutPersonalData = (event, { originalException: error } = {}) => ({
  ...pick(event, EVENT),
  exception: {
    values: (event.exception?.values ?? []).map(exception => ({
      ...pick(exception, EXCEPTION),
      value: ERROR_CODE.test(error?.code ?? '') ? error.code : 'Message withheld',
      stacktrace: { frames: (exception.stacktrace?.frames ?? []).map(at => pick(at, FRAME)) },
    })),
  },
});
