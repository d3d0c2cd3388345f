/** The server that serves the web app also answers its requests. */
export const API_URL: string = window.location.origin;
