/** A browser's camera says that it is ready before it plays, and a picture taken then is black. */
export function whenRunning(view) {
  const video = view.querySelector('video');
  return new Promise((resolve) => {
    video.addEventListener('timeupdate', () => {
      if (video.currentTime > 0) resolve();
    });
  });
}
