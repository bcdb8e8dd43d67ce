export const PHONE_VIEWPORT = { width: 360, height: 640 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
