/** Encoded by the system, so the JavaScript thread never walks the bytes. */
export function blobBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onerror = () => reject(reader.error);
    reader.onload = () => {
      const dataUrl = reader.result as string;
      resolve(dataUrl.slice(dataUrl.indexOf('base64,') + 'base64,'.length));
    };
    reader.readAsDataURL(blob);
  });
}
