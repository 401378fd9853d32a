export const API_PORT = 5055;
export const APP_PORT = 8090;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
