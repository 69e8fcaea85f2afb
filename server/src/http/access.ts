export const guestAccess = { security: [{}, { sessionToken: [] }] as Record<string, string[]>[] };
export const memberAccess = { security: [{ sessionToken: [] }] };
export const adminAccess = memberAccess;
