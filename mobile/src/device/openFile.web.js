/** The Web Share API needs a fresh user gesture, which has expired by the end of a download. */
export const CAN_SHARE_FILES = false;

export async function openFile({ uri, name }) {
  const anchor = document.createElement('a');
  anchor.href = uri;
  anchor.download = name;
  anchor.click();
}

export function shareFile(file) {
  return openFile(file);
}
