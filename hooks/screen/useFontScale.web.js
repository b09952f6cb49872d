// Always 1 in a browser, so no row need listen to the window for it.
export const useFontScale = () => 1;
