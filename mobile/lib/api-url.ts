/** `npm run phone` sets this to the computer's address on the local network. */
export const API_URL: string = (
  process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000'
).replace(/\/+$/, '');
