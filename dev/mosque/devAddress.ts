import { SAMPLE_AUDIO_PATH } from './sampleAudio';

export const DEV_API_HOST = '127.0.0.1';
export const DEV_API_PORT = Number(process.env.PORT || 4000);
export const DEV_API_URL = `http://${DEV_API_HOST}:${DEV_API_PORT}`;
export const DEV_AUDIO_URL = DEV_API_URL + SAMPLE_AUDIO_PATH;
