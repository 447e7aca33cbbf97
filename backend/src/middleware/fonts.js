// Serves the app's font files to the public pages.
import { fileURLToPath } from 'node:url';
import express from 'express';

const FONT_DIRECTORY = fileURLToPath(new URL('../../../frontend/assets/fonts', import.meta.url));

export const serveFonts = () => express.static(FONT_DIRECTORY, { maxAge: '1y' });
