import { HttpsError, onCall } from 'firebase-functions/https';
import { REGION } from '../../src/domain/operations/index.js';
import * as handlers from './handlers.js';

const callable = (handle, options) =>
  onCall({ region: REGION, maxInstances: 5, ...options }, ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in first');
    return handle(auth.uid, data);
  });

export const createSession = callable(handlers.createSession);

// A cold start takes longer than the three seconds in which a result must reach everyone.
export const updateSession = callable(handlers.updateSession, { minInstances: 1 });
