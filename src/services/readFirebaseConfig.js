function requireVariable(name, value) {
  if (!value) throw new Error(`Environment variable ${name} is not set; see .env.example`);
  return value;
}

/** Expo inlines `process.env.EXPO_PUBLIC_…` only where the whole expression is written out. */
export function readFirebaseConfig() {
  return {
    apiKey: requireVariable(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    functionsRegion: requireVariable(
      'EXPO_PUBLIC_FUNCTIONS_REGION',
      process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
    ),
  };
}
