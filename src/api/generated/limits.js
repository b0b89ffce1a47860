// Generated from server/openapi.yaml by `npm run generate`. Do not edit.
export const imageMaxBytes = 5242880;
export const imageMaxPixels = 2048;
export const videoMaxBytes = 104857600;
export const videoMaxSeconds = 60;
export const importMaxBytes = 2097152;
export const importMaxRows = 10000;
