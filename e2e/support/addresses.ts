// The defaults differ from those of `npm run dev`, so that tests never touch its data.
export const { API_PORT = "8090", PREVIEW_PORT = "8092" } = process.env;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
