/** The address of the public repository. While it is null, Settings names the licence instead. */
export const SOURCE_URL = null;
