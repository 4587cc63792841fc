import { readFirebaseConfig } from './readFirebaseConfig';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-west2',
};

beforeEach(() => {
  Object.assign(process.env, VARIABLES);
});

describe('readFirebaseConfig', () => {
  it('reads each variable', () => {
    expect(readFirebaseConfig()).toEqual({
      apiKey: 'key',
      projectId: 'project',
      appId: 'app',
      functionsRegion: 'europe-west2',
    });
  });

  it.each(Object.keys(VARIABLES))('names %s when it is missing', (variableName) => {
    delete process.env[variableName];

    expect(readFirebaseConfig).toThrow(variableName);
  });
});
