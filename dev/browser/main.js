// A desktop window shows the phone frame, whose iframe loads this page again at phone width.
const MAX_PHONE_WIDTH = 600;

if (window.innerWidth > MAX_PHONE_WIDTH) import('./desktopEntry.jsx');
else import('./appEntry.js');
