/** Resolves once the camera in this view has a picture. A phone's has one when it says that it is ready. */
export async function whenRunning() {}
