export const DEV_API_PORT = 8000;

/** The localStorage key through which a browser test points the app at its own server. */
export const API_URL_OVERRIDE_KEY = 'dev.apiUrl';
