/** A page cannot open the browser's settings, so this says where they are. */
export function showSettingsNotice(): Promise<void> {
  window.alert('Allow the camera in the site settings beside the address bar, then reload.');
  return Promise.resolve();
}
