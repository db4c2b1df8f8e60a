const EMULATED = { projectId: 'demo-doubles', apiKey: 'demo' };
const DEFAULT_PORTS = '9099,8080,5001';

/** Where the server is, from the values in .env; or null for none. */
export const serverSettings = (env, { release }) => {
  if (env.EMULATOR_HOST && !release) {
    const ports = env.EMULATOR_PORTS || DEFAULT_PORTS;
    const [auth, firestore, functions] = ports.split(',').map(Number);
    return {
      project: EMULATED,
      emulators: { host: env.EMULATOR_HOST, auth, firestore, functions },
    };
  }
  const project = { projectId: env.FIREBASE_PROJECT_ID, apiKey: env.FIREBASE_API_KEY };
  return project.projectId && project.apiKey ? { project } : null;
};
