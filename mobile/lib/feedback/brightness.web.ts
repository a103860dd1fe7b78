/** No browser lets a page set the screen's brightness. */
export async function setFullBrightness(_isOn: boolean): Promise<void> {}
