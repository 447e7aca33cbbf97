// Viewports, and the stored state with which a browser context starts.

export const SMALL_PHONE = { width: 360, height: 640 };
export const LARGE_PHONE = { width: 430, height: 932 };
export const DESKTOP = { width: 1280, height: 800 };

const serializeStore = (state, version = 1) => JSON.stringify({ state, version });

function buildStorageState(origin, values) {
  const localStorage = Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export function buildAppStorageState(origin, { member, preferences }) {
  return buildStorageState(origin, {
    sessionToken: member?.token,
    'store:session': member && serializeStore({ user: member.user }),
    'store:preferences': preferences && serializeStore(preferences),
  });
}

export function buildNewsroomStorageState(origin, { staff }) {
  return buildStorageState(origin, {
    'newsroom:session': staff && serializeStore({ token: staff.token, user: staff.user }, 0),
  });
}
