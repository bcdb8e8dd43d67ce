export async function getFileSize(uri) {
  const blob = await (await fetch(uri)).blob();
  return blob.size;
}

export function deleteTemporaryFile(uri) {
  URL.revokeObjectURL(uri);
}
