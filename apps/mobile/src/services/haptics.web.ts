/** Browsers log an error when a page vibrates before it has been touched. */
export const haptics = { success: () => {}, warning: () => {} };
