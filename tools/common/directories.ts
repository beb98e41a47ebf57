import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const MEDIA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/media');
