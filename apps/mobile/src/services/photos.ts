import { SERVER_URL } from './serverUrl';

/** The API gives a photo's address as a path on the server. */
export const photoAddress = (url: string) => SERVER_URL + url;
